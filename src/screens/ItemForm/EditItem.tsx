import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useList } from '../../libs/hooks/useList';
import EditItemForm from './EditItemForm';

interface EditItemProps {
  listId: string;
  itemId: string;
}

export default function EditItem({
  listId,
  itemId,
}: EditItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useList(listId);
  // The item at mount: a save sends only what differs from it, and typed text outlives a deletion.
  const [item] = useState(() => list?.items.find(({ id }) => id === itemId));

  if (!item) {
    return (
      <Screen>
        <EmptyState
          illustration="magnifier"
          title={t('itemForm.unavailable')}
          message={t('errors.item_not_found')}
        >
          <Button label={t('common.ok')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return <EditItemForm item={item} />;
}
