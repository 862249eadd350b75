import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

export const pendingConfirmationAtom = atom<PendingConfirmation | null>(null);

/**
 * Returns `requestConfirmation`, which resolves once its dialog is gone.
 * Close an open sheet first: iOS presents one at a time.
 */
export function useConfirmation(): (
  confirmation: Confirmation,
) => Promise<boolean> {
  const setPendingConfirmation = useSetAtom(pendingConfirmationAtom);
  return useCallback(
    confirmation =>
      new Promise(resolve =>
        setPendingConfirmation({ ...confirmation, resolve }),
      ),
    [setPendingConfirmation],
  );
}
