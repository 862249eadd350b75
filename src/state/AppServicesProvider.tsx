import { Provider } from 'jotai';
import {
  createContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { createAppServices, type AppServices } from '../services/app.service';
import type { DeviceServices } from '../services/device.service';

export const AppServicesContext = createContext<AppServices | null>(null);

interface Props {
  device: DeviceServices;
  children: ReactNode;
}

/** Restores the session, and keeps the account in sync while it is mounted. */
export default function AppServicesProvider({
  device,
  children,
}: Props): ReactElement {
  const services = useMemo(() => createAppServices(device), [device]);

  useEffect(() => {
    const stopServices = services.start();
    const subscription = AppState.addEventListener(
      'change',
      services.handleAppState,
    );
    return () => {
      subscription.remove();
      stopServices();
    };
  }, [services]);

  return (
    <AppServicesContext.Provider value={services}>
      <Provider store={services.store}>{children}</Provider>
    </AppServicesContext.Provider>
  );
}
