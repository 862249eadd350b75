import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import type { ListFormMethods } from './useListForm';

export const BANK_FIELDS = [
  'bankAccount',
  'bankKennitala',
  'bankNote',
] as const;

/** Android's numeric keyboard has a hyphen; iOS's has none. */
const DIGITS_AND_HYPHEN_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface BankSheetProps {
  form: ListFormMethods;
  isVisible: boolean;
  onClose(): void;
}

export default function BankSheet({
  form,
  isVisible,
  onClose,
}: BankSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const hasDetails = useWatch({ control, name: BANK_FIELDS }).some(Boolean);

  async function closeIfValid(): Promise<void> {
    if (await form.trigger(BANK_FIELDS)) {
      onClose();
    }
  }

  function clearDetails(): void {
    BANK_FIELDS.forEach(name => form.setValue(name, '', { shouldDirty: true }));
    form.clearErrors([...BANK_FIELDS]);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('listSettings.bank')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={closeIfValid} />}
    >
      <AppText variant="detail" color="mutedText">
        {t('listSettings.bankMessage')}
      </AppText>
      <FormTextField
        control={control}
        name="bankAccount"
        label={t('listSettings.bankAccount')}
        placeholder="0000-00-000000"
        keyboardType={DIGITS_AND_HYPHEN_KEYBOARD}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={() => form.clearErrors('bankAccount')}
        onSubmitEditing={() => form.setFocus('bankKennitala')}
      />
      <FormTextField
        control={control}
        name="bankKennitala"
        label={t('listSettings.kennitala')}
        placeholder="000000-0000"
        inputMode="numeric"
        autoComplete="off"
        onChangeText={() => form.clearErrors('bankKennitala')}
      />
      <FormTextField
        control={control}
        name="bankNote"
        label={t('listSettings.bankNote')}
        placeholder={t('listSettings.bankNotePlaceholder')}
        enterKeyHint="done"
        onChangeText={() => form.clearErrors('bankNote')}
        onSubmitEditing={closeIfValid}
      />
      {hasDetails && (
        <Button
          variant="plainDanger"
          label={t('listSettings.clearBank')}
          onPress={clearDetails}
        />
      )}
    </BottomSheet>
  );
}
