import type { ReactElement } from 'react';
import ListUnavailable from '../../components/ListUnavailable';
import { useList } from '../../libs/hooks/useList';
import type { ScreenProps } from '../../types/navigation';
import IdeaBrowser from './IdeaBrowser';

export default function Ideas({ route }: ScreenProps<'Ideas'>): ReactElement {
  const list = useList(route.params.listId);
  return list ? <IdeaBrowser list={list} /> : <ListUnavailable />;
}
