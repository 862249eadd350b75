import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import { useAction } from '../../libs/hooks/useAction';
import { useSessionActions } from '../../libs/hooks/useSessionActions';
import { displayNameFormSchema } from '../../libs/utils/form.utils';

interface NameSheetProps {
  displayName: string;
  isVisible: boolean;
  onClose(): void;
}

/** Keeps an unsaved name while it is closed. */
export default function NameSheet({
  displayName,
  isVisible,
  onClose,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const saving = useAction(useSessionActions().updateAccount);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    values: { displayName },
  });

  const submitName = handleSubmit(async values => {
    const result = await saving.run(values);
    if (result.ok) {
      onClose();
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('account.name')}
      onClose={onClose}
      onClosed={saving.reset}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button
            label={t('common.save')}
            isLoading={saving.isRunning}
            onPress={submitName}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.yourName')}
        hint={t('account.nameHint')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
    </BottomSheet>
  );
}
