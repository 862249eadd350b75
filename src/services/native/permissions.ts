import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as SystemPermissionStatus,
} from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../device.service';

const STATUSES: Record<SystemPermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

function getCameraPermission(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.ANDROID.CAMERA;
}

export const permissions: Permissions = {
  checkCamera: async () => STATUSES[await check(getCameraPermission())],
  requestCamera: async () => STATUSES[await request(getCameraPermission())],
  openSettings: () => openSettings('application'),
};
