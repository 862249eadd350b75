import type { ReactElement } from 'react';
import Screen from '../../components/Screen';

export default function Scanner(): ReactElement {
  return <Screen title="Scanner">{null}</Screen>;
}
