import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../libs/hooks/useDevice';
import type { PermissionStatus } from '../../services/device.service';

/** Prompts on mount, and checks again on each return to the app. Null until the user has answered. */
export function useCameraPermission(): PermissionStatus | null {
  const { permissions } = useDevice();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const reportUnavailable = (): void => setStatus('unavailable');
    permissions.requestCamera().then(setStatus, reportUnavailable);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        permissions.checkCamera().then(setStatus, reportUnavailable);
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  return status;
}
