import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApi } from '../../libs/hooks/useApi';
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

  useEffect(() => {
    const removeFocusListener = navigation.addListener('focus', () => reload());
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        reload();
      }
    });
    return () => {
      removeFocusListener();
      subscription.remove();
    };
  }, [navigation, reload]);

  return { invites: data ?? [], reloadInvites: reload };
}
