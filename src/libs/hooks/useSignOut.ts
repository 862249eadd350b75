import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';
import { useErrorToast } from './useErrorToast';
import { useSessionActions } from './useSessionActions';
import { useSyncStatus } from './useSyncStatus';

/**
 * Returns `requestSignOut`, which asks first when pending edits would be
 * discarded, and resolves to true when the user has been signed out.
 */
export function useSignOut(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const { pendingEditCount } = useSyncStatus();
  const requestConfirmation = useConfirmation();
  const showErrorToast = useErrorToast();

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('account.pendingTitle', { count: pendingEditCount }),
      message: t('account.pendingMessage'),
      confirmLabel: t('account.signOutAnyway'),
      cancelLabel: t('account.staySignedIn'),
      isDestructive: true,
    });
  }

  return async function requestSignOut(): Promise<boolean> {
    if (pendingEditCount > 0 && !(await confirmDiscard())) {
      return false;
    }
    try {
      await signOut();
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
