import { useContext } from 'react';
import type { AppServices } from '../../services/app.service';
import { AppServicesContext } from '../../state/AppServicesProvider';

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (services === null) {
    throw new Error('useAppServices requires an AppServicesProvider ancestor');
  }
  return services;
}
