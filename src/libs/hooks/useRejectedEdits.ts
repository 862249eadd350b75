import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { accountServicesAtom } from '../../state/account.atoms';
import { rejectedEditsAtom } from '../../state/lists.atoms';
import type { RejectedEdit } from '../../types/edit';

interface RejectedEdits {
  rejectedEdits: RejectedEdit[];
  dismiss(id: string): void;
  dismissAll(): void;
}

export function useRejectedEdits(): RejectedEdits {
  const account = useAtomValue(accountServicesAtom);
  const rejectedEdits = useAtomValue(rejectedEditsAtom);
  return useMemo(() => {
    function dismiss(id: string): void {
      account?.dismissRejectedEdit(id);
    }
    return {
      rejectedEdits,
      dismiss,
      dismissAll: () => rejectedEdits.forEach(({ id }) => dismiss(id)),
    };
  }, [account, rejectedEdits]);
}
