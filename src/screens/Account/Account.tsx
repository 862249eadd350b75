import type { ReactElement } from 'react';
import Screen from '../../components/Screen';

export default function Account(): ReactElement {
  return <Screen title="Account">{null}</Screen>;
}
