import {
  act,
  renderHook,
  type RenderHookResult,
} from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { useSession } from '../libs/hooks/useSession';
import AppServicesProvider from '../state/AppServicesProvider';
import type { FakeDevice } from './fakeDevice';
import { advanceTime } from './startApp';

/** Renders nothing until the stored session is restored, as the app does. */
function SessionGate({ children }: { children: ReactNode }): ReactNode {
  return useSession().status === 'restoring' ? null : children;
}

/** Runs `action`, then all work that is due. It requires Jest's fake timers. */
export function actUntilIdle(action?: () => unknown): Promise<void> {
  return act(async () => {
    action?.();
    await advanceTime();
  });
}

/** Starts the app's services on `device`, and renders `useHook` in them. */
export async function renderDataHook<Result, Props>(
  device: FakeDevice,
  useHook: (props: Props) => Result,
  initialProps?: Props,
): Promise<RenderHookResult<Result, Props>> {
  function Wrapper({ children }: { children: ReactNode }): ReactElement {
    return (
      <AppServicesProvider device={device.services}>
        <SessionGate>{children}</SessionGate>
      </AppServicesProvider>
    );
  }
  const hook = renderHook(useHook, { wrapper: Wrapper, initialProps });
  await actUntilIdle();
  return hook;
}
