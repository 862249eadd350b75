import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import OptionSheet from '../../components/OptionSheet';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { useDevice } from '../../libs/hooks/useDevice';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useLocale } from '../../libs/hooks/useLocale';
import { useSession } from '../../libs/hooks/useSession';
import { useSignOut } from '../../libs/hooks/useSignOut';
import { getLanguageName, LANGUAGE_OPTIONS } from '../../libs/i18n';
import DeleteAccountSheet from './DeleteAccountSheet';
import NameSheet from './NameSheet';
import Profile from './Profile';

type SheetName = 'name' | 'language' | 'deletion';

export default function Account(): ReactElement | null {
  const { t } = useTranslation();
  const api = useApi();
  const { apiUrl, sharing } = useDevice();
  const { user } = useSession();
  const { locale, setLocale } = useLocale();
  const showErrorToast = useErrorToast();
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  async function shareExport(): Promise<void> {
    const uri = await api.downloadExport();
    await sharing.shareFile({ uri, mimeType: 'application/json' });
  }

  function openPrivacyPage(): void {
    Linking.openURL(`${apiUrl}/privacy?lang=${locale}`).catch(showErrorToast);
  }

  const exporting = useAction(() => shareExport().catch(showErrorToast));
  const signingOut = useAction(useSignOut());

  if (!user) {
    return null;
  }
  return (
    <Screen title={t('account.title')} hasOfflineBanner>
      <Profile user={user} />
      <SettingsGroup>
        <SettingsRow
          icon="person-outline"
          label={t('account.name')}
          value={user.displayName || t('account.noName')}
          onPress={() => setVisibleSheet('name')}
        />
        <SettingsRow
          icon="language-outline"
          label={t('account.language')}
          value={getLanguageName(locale)}
          onPress={() => setVisibleSheet('language')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('account.yourData')}>
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('account.privacy')}
          description={t('account.privacyHint')}
          onPress={openPrivacyPage}
        />
        <SettingsRow
          icon="download-outline"
          label={t('account.export')}
          description={t('account.exportHint')}
          hasChevron={false}
          isLoading={exporting.isRunning}
          onPress={exporting.run}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon="log-out-outline"
          label={t('account.signOut')}
          hasChevron={false}
          onPress={signingOut.run}
        />
        <SettingsRow
          icon="trash-outline"
          label={t('account.delete')}
          isDestructive
          onPress={() => setVisibleSheet('deletion')}
        />
      </SettingsGroup>
      <NameSheet
        displayName={user.displayName}
        isVisible={visibleSheet === 'name'}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={visibleSheet === 'language'}
        title={t('account.language')}
        options={LANGUAGE_OPTIONS}
        selectedValue={locale}
        onSelect={setLocale}
        onClose={closeSheet}
      />
      <DeleteAccountSheet
        isVisible={visibleSheet === 'deletion'}
        onClose={closeSheet}
      />
    </Screen>
  );
}
