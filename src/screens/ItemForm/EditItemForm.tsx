import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CopyItemSheet from '../../components/CopyItemSheet';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import { useCopyTargets } from '../../libs/hooks/useCopyTargets';
import { useDeleteWithUndo } from '../../libs/hooks/useDeleteWithUndo';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useItemActions } from '../../libs/hooks/useItemActions';
import type { ListItem } from '../../types/list';
import ItemFields from './ItemFields';
import SaveButton from './SaveButton';
import { useItemForm } from './useItemForm';

export default function EditItemForm({
  item,
}: {
  item: ListItem;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateItem } = useItemActions();
  const deleteWithUndo = useDeleteWithUndo();
  const showErrorToast = useErrorToast();
  const canCopy = useCopyTargets(item).length > 0;
  const [itemToCopy, setItemToCopy] = useState(item);
  const [isCopySheetVisible, setIsCopySheetVisible] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const itemForm = useItemForm({
    item,
    saveItem: values => updateItem(item, values),
    leaveForm: navigation.goBack,
  });

  // The copy is what the form shows, unsaved changes included.
  const openCopySheet = itemForm.form.handleSubmit(values => {
    const isPriceEstimated =
      item.isPriceEstimated && values.priceIsk === item.priceIsk;
    setItemToCopy({ ...item, ...values, isPriceEstimated });
    setIsCopySheetVisible(true);
  });

  async function deleteItem(): Promise<void> {
    setIsDeleting(true);
    try {
      await deleteWithUndo(item);
      itemForm.allowLeaving();
      navigation.goBack();
    } catch (error) {
      setIsDeleting(false);
      showErrorToast(error);
    }
  }

  return (
    <Screen
      title={t('itemForm.editTitle')}
      hasOfflineBanner
      footer={<SaveButton itemForm={itemForm} />}
    >
      <ItemFields itemForm={itemForm} item={item} />
      <SettingsGroup>
        {canCopy && (
          <SettingsRow
            icon="copy-outline"
            label={t('listEditor.copy')}
            onPress={openCopySheet}
          />
        )}
        <SettingsRow
          icon="trash-outline"
          label={t('itemForm.delete')}
          isDestructive
          isLoading={isDeleting}
          onPress={deleteItem}
        />
      </SettingsGroup>
      <CopyItemSheet
        item={itemToCopy}
        isVisible={isCopySheetVisible}
        onClose={() => setIsCopySheetVisible(false)}
      />
    </Screen>
  );
}
