import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Field from '../../components/Field';
import Screen from '../../components/Screen';
import { useAction } from '../../libs/hooks/useAction';
import { useSessionActions } from '../../libs/hooks/useSessionActions';
import { useToast } from '../../libs/hooks/useToast';
import type { ScreenProps } from '../../types/navigation';
import CodeInput, { CODE_LENGTH } from './CodeInput';
import { useCooldown } from './useCooldown';

const RESEND_COOLDOWN_MS = 30_000;

export default function SignInCode({
  route,
}: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const { requestCode, verifyCode } = useSessionActions();
  const verification = useAction(verifyCode);
  const codeRequest = useAction(requestCode);
  const { remainingSeconds, restartCooldown } = useCooldown(RESEND_COOLDOWN_MS);
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);

  function submitCode(digits: string): void {
    setIsIncomplete(digits.length < CODE_LENGTH);
    if (digits.length === CODE_LENGTH) {
      codeRequest.reset();
      verification.run(email, digits);
    }
  }

  function changeCode(digits: string): void {
    if (digits === code) {
      return;
    }
    setCode(digits);
    setIsIncomplete(false);
    verification.reset();
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  async function resendCode(): Promise<void> {
    verification.reset();
    const result = await codeRequest.run(email);
    if (result.ok) {
      changeCode('');
      restartCooldown();
      showToast({ message: t('signIn.resent') });
    }
  }

  const isCodeRejected = verification.error?.code === 'invalid_code';
  const requestError = isCodeRejected ? null : verification.error;
  const rejectionMessage = isCodeRejected
    ? t('errors.invalid_code')
    : undefined;
  const fieldError = isIncomplete ? t('validation.code') : rejectionMessage;

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <ErrorNotice error={requestError ?? codeRequest.error} />
          <Button
            label={t(requestError ? 'common.retry' : 'signIn.verify')}
            isLoading={verification.isRunning}
            onPress={() => submitCode(code)}
          />
        </>
      }
    >
      <View>
        <AppText role="heading" variant="title" style={styles.title}>
          {t('signIn.codeTitle')}
        </AppText>
        <AppText variant="detail" color="mutedText">
          {t('signIn.codeMessage')}
        </AppText>
        <AppText variant="detailStrong">{email}</AppText>
      </View>
      <Field
        hint={t('signIn.codeHint')}
        error={fieldError}
        style={styles.field}
      >
        <CodeInput
          value={code}
          hasError={fieldError !== undefined}
          onChange={changeCode}
        />
      </Field>
      {remainingSeconds > 0 ? (
        <AppText
          variant="detail"
          color="mutedText"
          isCentered
          style={styles.cooldown}
        >
          {t('signIn.resendIn', { seconds: remainingSeconds })}
        </AppText>
      ) : (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('signIn.resend')}
          isLoading={codeRequest.isRunning}
          onPress={resendCode}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
  title: { marginBottom: 8 },
  field: { gap: 10 },
  cooldown: { paddingVertical: 15 },
});
