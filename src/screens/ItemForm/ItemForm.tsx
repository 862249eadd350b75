import type { ReactElement } from 'react';
import Screen from '../../components/Screen';

export default function ItemForm(): ReactElement {
  return <Screen title="ItemForm">{null}</Screen>;
}
