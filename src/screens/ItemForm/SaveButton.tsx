import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import type { ItemFormState } from './useItemForm';

/** The form's footer: the button, below the reason why the last save failed. */
export default function SaveButton({
  itemForm,
}: {
  itemForm: ItemFormState;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={itemForm.saveError} />
      <Button
        label={t('common.save')}
        isLoading={itemForm.isSaving}
        onPress={itemForm.submitForm}
      />
    </>
  );
}
