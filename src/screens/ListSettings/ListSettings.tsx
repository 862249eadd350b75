import { useState, type ReactElement } from 'react';
import ListUnavailable from '../../components/ListUnavailable';
import { useList } from '../../libs/hooks/useList';
import type { ScreenProps } from '../../types/navigation';
import ListForm from './ListForm';

export default function ListSettings({
  route,
}: ScreenProps<'ListSettings'>): ReactElement {
  const listId = route.params?.listId;
  const currentList = useList(listId);
  // The form and its typed text stay when the list is deleted meanwhile; saving then says so.
  const [initialList] = useState(currentList);

  if (listId && !initialList) {
    return <ListUnavailable />;
  }
  return <ListForm list={currentList ?? initialList} />;
}
