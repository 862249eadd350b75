import { useAtomValue } from 'jotai';
import { pendingEditCountAtom } from '../../state/lists.atoms';
import { isOfflineAtom } from '../../state/network.atoms';

interface SyncStatus {
  /** True without a network, with an unreachable server and behind a captive portal. */
  isOffline: boolean;
  pendingEditCount: number;
}

export function useSyncStatus(): SyncStatus {
  return {
    isOffline: useAtomValue(isOfflineAtom),
    pendingEditCount: useAtomValue(pendingEditCountAtom),
  };
}
