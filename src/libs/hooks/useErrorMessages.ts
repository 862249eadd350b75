import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toAppError } from '../../services/error.service';

interface ErrorMessages {
  /** Translates the error's code. An unknown code gets the general message. */
  getErrorMessage(error: unknown): string;
  /** Translates a form schema's message, which is a `validation.*` key. */
  getValidationMessage(key: string | undefined): string | undefined;
}

export function useErrorMessages(): ErrorMessages {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      getErrorMessage: error => {
        const { code, reservedUnits } = toAppError(error);
        return t(`errors.${code}`, {
          count: reservedUnits ?? undefined,
          defaultValue: t('errors.unknown'),
        });
      },
      getValidationMessage: key =>
        key && t(key, { defaultValue: t('validation.invalid') }),
    }),
    [t],
  );
}
