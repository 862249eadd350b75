import { useCallback, useState } from 'react';
import { useApi } from '../../libs/hooks/useApi';
import { useAppActivation } from '../../libs/hooks/useAppActivation';
import { useRemoteData, type RemoteData } from '../../libs/hooks/useRemoteData';
import type { MemberCollection } from '../../types/generated';

interface Members extends RemoteData<MemberCollection> {
  /** Reloads and sets `isRefreshing` meanwhile, which `reload` does not. */
  pullToRefresh(): void;
  isRefreshing: boolean;
}

/** Loads a list's members and pending invites, and again on every return to the app. */
export function useMembers(listId: string): Members {
  const api = useApi();
  const members = useRemoteData(
    useCallback(() => api.getMembers(listId), [api, listId]),
  );
  const { reload, isLoading } = members;
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (isRefreshing && !isLoading) {
    setIsRefreshing(false);
  }

  useAppActivation(reload);

  function pullToRefresh(): void {
    setIsRefreshing(true);
    reload();
  }

  return { ...members, pullToRefresh, isRefreshing };
}
