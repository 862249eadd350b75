import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DuplicateNotice from '../../components/DuplicateNotice';
import type { IconName } from '../../components/Icon';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useItemActions } from '../../libs/hooks/useItemActions';
import { useList } from '../../libs/hooks/useList';
import { useToast } from '../../libs/hooks/useToast';
import type { ItemFormOutput } from '../../libs/utils/form.utils';
import type { ItemDraft } from '../../types/list';
import type { ScreenProps } from '../../types/navigation';
import ItemFields from './ItemFields';
import { getRoutesAfterAdding } from './routesAfterAdding';
import SaveButton from './SaveButton';
import type { LookupFailure } from './useDraftLookup';
import { useItemForm } from './useItemForm';

type FormNotice = LookupFailure | 'ideasOffline';

const NOTICES: Record<FormNotice, { icon: IconName; canRetry: boolean }> = {
  linkFailed: { icon: 'unlink', canRetry: true },
  linkOffline: { icon: 'cloud-offline-outline', canRetry: true },
  barcodeNotFound: { icon: 'barcode-outline', canRetry: false },
  barcodeFailed: { icon: 'barcode-outline', canRetry: true },
  barcodeOffline: { icon: 'cloud-offline-outline', canRetry: true },
  ideasOffline: { icon: 'cloud-offline-outline', canRetry: false },
};

interface NewItemFormProps {
  listId: string;
  draft: Partial<ItemDraft>;
  photoUri?: string;
  /** Why the form is not pre-filled. */
  notice?: FormNotice;
  onRetryLookup(): void;
}

export default function NewItemForm({
  listId,
  draft,
  photoUri,
  notice,
  onRetryLookup,
}: NewItemFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ItemForm'>['navigation']>();
  const title = useList(listId)?.title;
  const { addItem } = useItemActions();
  const showToast = useToast();
  const { source = 'manual', barcode } = draft;

  async function saveItem(values: ItemFormOutput): Promise<void> {
    await addItem(listId, { ...values, source, barcode });
    // After a share the next screen can be another picker, which does not show the new item.
    if (source === 'share') {
      showToast({ message: t('itemForm.added', { title }) });
    }
  }

  function leaveForm(): void {
    const routes = getRoutesAfterAdding(
      navigation.getState().routes,
      listId,
      source === 'share',
    );
    navigation.dispatch(
      CommonActions.reset({ index: routes.length - 1, routes }),
    );
  }

  const itemForm = useItemForm({ item: draft, photoUri, saveItem, leaveForm });
  const linkText = useWatch({ control: itemForm.form.control, name: 'url' });

  return (
    <Screen
      title={t('itemForm.newTitle')}
      footer={<SaveButton itemForm={itemForm} />}
    >
      <DuplicateNotice listId={listId} linkText={linkText} barcode={barcode} />
      {notice && (
        <Notice
          icon={NOTICES[notice].icon}
          message={t(`itemForm.notices.${notice}`)}
          action={
            NOTICES[notice].canRetry
              ? { label: t('common.retry'), onPress: onRetryLookup }
              : undefined
          }
        />
      )}
      <ItemFields
        itemForm={itemForm}
        item={draft}
        isNameFocused={!draft.name && !photoUri}
      />
    </Screen>
  );
}
