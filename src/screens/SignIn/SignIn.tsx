import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import Logo from '../../components/Logo';
import Notice from '../../components/Notice';
import { ScreenToast } from '../../components/Screen';
import { useAction } from '../../libs/hooks/useAction';
import { useSession } from '../../libs/hooks/useSession';
import { useSessionActions } from '../../libs/hooks/useSessionActions';
import { useSyncStatus } from '../../libs/hooks/useSyncStatus';
import { emailFormSchema } from '../../libs/utils/form.utils';
import type { ScreenProps } from '../../types/navigation';
import LanguageSwitch from './LanguageSwitch';
import SignInHero from './SignInHero';
import WaitingLinkNotice from './WaitingLinkNotice';

/** The height of the field's error and the button, which stay above the keyboard. */
const BELOW_FIELD_HEIGHT = 124;

export default function SignIn({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { expiredEmail } = useSession();
  const codeRequest = useAction(useSessionActions().requestCode);
  const isOffline = useSyncStatus().isOffline || codeRequest.error?.isOffline;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: expiredEmail ?? '' },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    const result = await codeRequest.run(email);
    if (result.ok) {
      navigation.navigate('SignInCode', { email });
    }
  });

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={BELOW_FIELD_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: insets.bottom + 8 },
        ]}
      >
        <SignInHero />
        <View style={styles.form}>
          <View style={styles.introduction}>
            <View style={styles.brand}>
              <Logo />
              <AppText variant="header">Óskastund</AppText>
            </View>
            <AppText role="heading" variant="title">
              {t('signIn.title')}
            </AppText>
            <AppText variant="detail" color="mutedText">
              {t('signIn.message')}
            </AppText>
          </View>
          <WaitingLinkNotice />
          {expiredEmail ? <Notice message={t('signIn.expired')} /> : null}
          {isOffline ? (
            <Notice
              icon="cloud-offline-outline"
              message={t('common.offline')}
            />
          ) : (
            <ErrorNotice error={codeRequest.error} />
          )}
          <FormTextField
            control={control}
            name="email"
            label={t('signIn.email')}
            isLabelHidden
            placeholder={t('signIn.email')}
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => submitEmail()}
          />
          <Button
            label={t(
              isOffline || codeRequest.error
                ? 'common.retry'
                : 'signIn.sendCode',
            )}
            isLoading={codeRequest.isRunning}
            onPress={submitEmail}
          />
          <LanguageSwitch />
        </View>
      </KeyboardAwareScrollView>
      <ScreenToast bottom={insets.bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  form: { gap: 12, paddingHorizontal: 24 },
  introduction: { gap: 8, marginBottom: 8 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
