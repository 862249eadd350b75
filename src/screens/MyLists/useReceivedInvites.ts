import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApi } from '../../libs/hooks/useApi';
import { useAppActivation } from '../../libs/hooks/useAppActivation';
import { useRemoteData } from '../../libs/hooks/useRemoteData';
import type { ReceivedInvite } from '../../types/generated';

interface ReceivedInvites {
  /** Empty until a request succeeds: a failure must not hide the lists. */
  invites: ReceivedInvite[];
  reloadInvites(): void;
}

/** Loads the pending invites, and again on every return to the screen or the app. */
export function useReceivedInvites(): ReceivedInvites {
  const navigation = useNavigation();
  const { data, reload } = useRemoteData(useApi().getReceivedInvites);

  useEffect(
    () => navigation.addListener('focus', () => reload()),
    [navigation, reload],
  );
  useAppActivation(reload);

  return { invites: data ?? [], reloadInvites: reload };
}
