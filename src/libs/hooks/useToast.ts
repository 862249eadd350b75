import { atom, useSetAtom } from 'jotai';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  durationMs?: number;
}

export const toastAtom = atom<Toast | null>(null);

/** Returns `showToast`. A new toast replaces the current one, and outlives a change of screen. */
export function useToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}
