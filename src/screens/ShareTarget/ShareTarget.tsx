import type { ReactElement } from 'react';
import Screen from '../../components/Screen';

export default function ShareTarget(): ReactElement {
  return <Screen title="ShareTarget">{null}</Screen>;
}
