import type { ReactElement } from 'react';
import Screen from '../../components/Screen';

export default function PasteLink(): ReactElement {
  return <Screen title="PasteLink">{null}</Screen>;
}
