import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { useConfirmation } from '../../libs/hooks/useConfirmation';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useListActions } from '../../libs/hooks/useListActions';
import { useToast } from '../../libs/hooks/useToast';

export default function LinkActions({
  listId,
}: {
  listId: string;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { replaceSlug } = useListActions();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  async function openPreview(): Promise<void> {
    await Linking.openURL(await api.getMemberViewUrl(listId));
  }

  async function replaceLink(): Promise<void> {
    await replaceSlug(listId);
    showToast({ message: t('share.replaced') });
  }

  const preview = useAction(() => openPreview().catch(showErrorToast));
  const replacement = useAction(() => replaceLink().catch(showErrorToast));

  async function replaceAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('share.replaceTitle'),
      message: t('share.replaceMessage'),
      confirmLabel: t('share.replace'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await replacement.run();
    }
  }

  return (
    <SettingsGroup>
      <SettingsRow
        icon="eye-outline"
        label={t('share.preview')}
        description={t('share.previewHint')}
        isLoading={preview.isRunning}
        onPress={preview.run}
      />
      <SettingsRow
        icon="refresh-outline"
        label={t('share.replace')}
        description={t('share.replaceHint')}
        isLoading={replacement.isRunning}
        onPress={replaceAfterConfirmation}
      />
    </SettingsGroup>
  );
}
