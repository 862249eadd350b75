import type { DeviceServices } from '../../services/device.service';
import { useAppServices } from './useAppServices';

export function useDevice(): DeviceServices {
  return useAppServices().device;
}
