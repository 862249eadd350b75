import { useEffect, useState } from 'react';
import { useAppActivation } from '../../libs/hooks/useAppActivation';
import { useDevice } from '../../libs/hooks/useDevice';
import type { PermissionStatus } from '../../services/device.service';

/** Prompts on mount, and checks again on each return to the app. Null until the user has answered. */
export function useCameraPermission(): PermissionStatus | null {
  const { permissions } = useDevice();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    permissions.requestCamera().then(setStatus, () => setStatus('unavailable'));
  }, [permissions]);

  useAppActivation(() => {
    permissions.checkCamera().then(setStatus, () => setStatus('unavailable'));
  });

  return status;
}
