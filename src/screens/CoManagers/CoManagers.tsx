import type { ReactElement } from 'react';
import Screen from '../../components/Screen';

export default function CoManagers(): ReactElement {
  return <Screen title="CoManagers">{null}</Screen>;
}
