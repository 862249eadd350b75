import type { ReactElement } from 'react';
import Screen from '../../components/Screen';

export default function Share(): ReactElement {
  return <Screen title="Share">{null}</Screen>;
}
