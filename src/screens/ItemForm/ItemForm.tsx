import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import EditItem from './EditItem';
import NewItem from './NewItem';

export default function ItemForm({
  route,
}: ScreenProps<'ItemForm'>): ReactElement {
  const { itemId, ...newItemProps } = route.params;
  return itemId ? (
    <EditItem listId={route.params.listId} itemId={itemId} />
  ) : (
    <NewItem {...newItemProps} />
  );
}
