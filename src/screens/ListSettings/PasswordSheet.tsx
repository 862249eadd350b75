import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import SwitchRow from '../../components/SwitchRow';
import type { ListFormMethods } from './useListForm';

interface PasswordSheetProps {
  form: ListFormMethods;
  isVisible: boolean;
  onClose(): void;
}

export default function PasswordSheet({
  form,
  isVisible,
  onClose,
}: PasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { field: isEnabled } = useController({
    control,
    name: 'isPasswordEnabled',
  });
  const hasPassword = form.getValues('hasPassword');

  async function closeIfValid(): Promise<void> {
    if (await form.trigger('password')) {
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('listSettings.password')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={closeIfValid} />}
    >
      <AppText variant="detail" color="mutedText">
        {t('listSettings.passwordMessage')}
      </AppText>
      <SwitchRow
        label={t('listSettings.requirePassword')}
        value={isEnabled.value}
        onChange={isEnabled.onChange}
      />
      {isEnabled.value && (
        // Not masked: it is meant to be passed on, and password managers must not store it as a login.
        <FormTextField
          control={control}
          name="password"
          label={t(
            hasPassword
              ? 'listSettings.newPassword'
              : 'listSettings.guestPassword',
          )}
          hint={t(
            hasPassword
              ? 'listSettings.newPasswordHint'
              : 'listSettings.passwordHint',
          )}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={() => form.clearErrors('password')}
          onSubmitEditing={closeIfValid}
        />
      )}
    </BottomSheet>
  );
}
