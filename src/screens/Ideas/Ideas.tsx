import type { ReactElement } from 'react';
import Screen from '../../components/Screen';

export default function Ideas(): ReactElement {
  return <Screen title="Ideas">{null}</Screen>;
}
