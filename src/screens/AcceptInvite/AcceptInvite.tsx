import type { ReactElement } from 'react';
import Screen from '../../components/Screen';

export default function AcceptInvite(): ReactElement {
  return <Screen title="AcceptInvite">{null}</Screen>;
}
