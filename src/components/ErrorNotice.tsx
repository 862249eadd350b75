import type { ReactElement } from 'react';
import { useErrorMessages } from '../libs/hooks/useErrorMessages';
import type { AppError } from '../services/error.service';
import Notice from './Notice';

/** Says why an action failed. It belongs beside the button that tries again. */
export default function ErrorNotice({
  error,
}: {
  error: AppError | null;
}): ReactElement | null {
  const { getErrorMessage } = useErrorMessages();
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone={error.isOffline ? 'accent' : 'danger'}
      icon={error.isOffline ? 'cloud-offline-outline' : undefined}
      message={getErrorMessage(error)}
    />
  );
}
