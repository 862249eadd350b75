import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { useSession } from '../../libs/hooks/useSession';
import { useSessionActions } from '../../libs/hooks/useSessionActions';
import { useToast } from '../../libs/hooks/useToast';
import {
  displayNameFormSchema,
  emailFormSchema,
} from '../../libs/utils/form.utils';

const inviteFormSchema = emailFormSchema.extend(displayNameFormSchema.shape);

interface InviteSheetProps {
  listId: string;
  isVisible: boolean;
  onInvited(): void;
  onClose(): void;
}

/** Keeps what was typed until an invite has been sent, also while it is closed. */
export default function InviteSheet({
  listId,
  isVisible,
  onInvited,
  onClose,
}: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { updateAccount } = useSessionActions();
  const showToast = useToast();
  const savedName = useSession().user?.displayName ?? '';
  const needsName = savedName === '';
  const { control, handleSubmit, resetField, setFocus } = useForm({
    resolver: zodResolver(inviteFormSchema),
    values: { email: '', displayName: savedName },
    resetOptions: { keepDirtyValues: true },
  });

  const invitation = useAction(
    async ({ email, displayName }: z.output<typeof inviteFormSchema>) => {
      // The mail names the inviter, so the name is saved first.
      if (needsName) {
        await updateAccount({ displayName });
      }
      await api.createInvite(listId, email);
      onClose();
      onInvited();
      resetField('email');
      showToast({ message: t('coManagers.sent', { email }) });
    },
  );
  const submitInvite = handleSubmit(values => invitation.run(values));
  const isAlreadyMember = invitation.error?.code === 'already_member';

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('coManagers.inviteTitle')}
      onClose={onClose}
      onClosed={invitation.reset}
      footer={
        <>
          <ErrorNotice error={isAlreadyMember ? null : invitation.error} />
          <Button
            label={t('coManagers.send')}
            isLoading={invitation.isRunning}
            onPress={submitInvite}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t('coManagers.email')}
        hint={t('coManagers.emailHint')}
        error={isAlreadyMember ? t('errors.already_member') : undefined}
        icon="mail-outline"
        autoFocus
        inputMode="email"
        // Autofill would suggest the inviter's own address.
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={needsName ? 'next' : 'send'}
        submitBehavior="submit"
        onChangeText={invitation.reset}
        onSubmitEditing={() =>
          needsName ? setFocus('displayName') : submitInvite()
        }
      />
      {needsName && (
        <FormTextField
          control={control}
          name="displayName"
          label={t('account.yourName')}
          hint={t('coManagers.nameHint')}
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => submitInvite()}
        />
      )}
    </BottomSheet>
  );
}
