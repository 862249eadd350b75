import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../libs/hooks/useSyncStatus';
import { GUTTER } from '../libs/layout';
import Notice from './Notice';

export default function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isOffline } = useSyncStatus();
  if (!isOffline) {
    return null;
  }
  return (
    <Notice
      icon="cloud-offline-outline"
      message={t('common.offlineBanner')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: 10 },
});
