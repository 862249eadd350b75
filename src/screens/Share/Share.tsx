import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Field from '../../components/Field';
import ListUnavailable from '../../components/ListUnavailable';
import Notice from '../../components/Notice';
import PullToRefresh from '../../components/PullToRefresh';
import Screen from '../../components/Screen';
import { useDevice } from '../../libs/hooks/useDevice';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useList } from '../../libs/hooks/useList';
import { useRefresh } from '../../libs/hooks/useRefresh';
import { useSyncStatus } from '../../libs/hooks/useSyncStatus';
import type { ScreenProps } from '../../types/navigation';
import CopyLinkRow from './CopyLinkRow';
import LinkActions from './LinkActions';
import LinkCard from './LinkCard';
import QrPanel from './QrPanel';

export default function Share({ route }: ScreenProps<'Share'>): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const list = useList(route.params.listId);
  const { isOffline } = useSyncStatus();
  const { refresh, pullToRefresh, isRefreshing } = useRefresh();
  const showErrorToast = useErrorToast();
  // Another member may have replaced the link since it was cached.
  useFocusEffect(useCallback(() => refresh(), [refresh]));

  if (!list) {
    return <ListUnavailable />;
  }
  const { title, shareUrl } = list;
  return (
    <Screen
      title={t('share.title')}
      refreshControl={
        <PullToRefresh refreshing={isRefreshing} onRefresh={pullToRefresh} />
      }
      footer={
        <Button
          icon="share-outline"
          label={t('share.shareLink')}
          onPress={() =>
            sharing.shareLink({ title, url: shareUrl }).catch(showErrorToast)
          }
        />
      }
    >
      {isOffline && (
        <Notice icon="cloud-offline-outline" message={t('share.offline')} />
      )}
      {list.status === 'archived' && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('listEditor.archived')}
        />
      )}
      <QrPanel listId={list.id} shareUrl={shareUrl} />
      <Field hint={list.hasPassword ? t('share.passwordReminder') : undefined}>
        <CopyLinkRow shareUrl={shareUrl} />
      </Field>
      <Field
        label={t('share.cardLabel')}
        hint={list.hasPassword ? t('share.lockedCardHint') : undefined}
      >
        <LinkCard list={list} />
      </Field>
      <LinkActions listId={list.id} />
    </Screen>
  );
}
