import { useCallback } from 'react';
import { useErrorMessages } from './useErrorMessages';
import { useToast } from './useToast';

/** Returns `showErrorToast`, for a failed action that has no form to show its error in. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const { getErrorMessage } = useErrorMessages();
  return useCallback(
    error => showToast({ message: getErrorMessage(error) }),
    [showToast, getErrorMessage],
  );
}
