import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../libs/hooks/useErrorMessages';
import type { AppError } from '../services/error.service';
import Button from './Button';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: AppError;
  onRetry(): void;
  isRetrying?: boolean;
  /** Further buttons, below the retry button. */
  children?: ReactNode;
}

/** Takes the place of content that failed to load, for lack of a connection or otherwise. */
export default function ErrorState({
  error,
  onRetry,
  isRetrying,
  children,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  return (
    <EmptyState
      illustration={error.isOffline ? 'offline' : 'warning'}
      title={t(error.isOffline ? 'common.offline' : 'common.loadFailed')}
      message={
        error.isOffline ? t('common.offlineHint') : getErrorMessage(error)
      }
    >
      <Button
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={onRetry}
      />
      {children}
    </EmptyState>
  );
}
