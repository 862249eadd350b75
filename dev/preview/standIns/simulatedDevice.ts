import type {
  IncomingLinks,
  Permissions,
  PermissionStatus,
  Unsubscribe,
} from '../../../src/services/device.service';

/** What happens to a phone from outside the app. phone.html and the end-to-end tests call it. */
export interface SimulatedDevice {
  scanBarcode(digits: string): void;
  openLink(url: string): void;
  shareText(text: string): void;
  setCameraPermission(status: PermissionStatus): void;
}

declare global {
  interface Window {
    simulatedDevice: SimulatedDevice;
  }
}

const barcodeListeners = new Set<(digits: string) => void>();
const linkListeners = new Set<(url: string) => void>();
let cameraPermission: PermissionStatus = 'granted';
// `/?link=<url>` simulates a cold start through a link.
let launchLink = new URLSearchParams(location.search).get('link');

window.simulatedDevice = {
  scanBarcode: digits => barcodeListeners.forEach(listener => listener(digits)),
  openLink: url => linkListeners.forEach(listener => listener(url)),
  shareText: text =>
    window.simulatedDevice.openLink(
      `oskastund://share?text=${encodeURIComponent(text)}`,
    ),
  setCameraPermission(status) {
    cameraPermission = status;
  },
};

export function subscribeToBarcodes(
  listener: (digits: string) => void,
): Unsubscribe {
  barcodeListeners.add(listener);
  return () => barcodeListeners.delete(listener);
}

export const incomingLinks: IncomingLinks = {
  subscribe(listener) {
    linkListeners.add(listener);
    if (launchLink) {
      listener(launchLink);
      launchLink = null;
    }
    return () => linkListeners.delete(listener);
  },
};

export const permissions: Permissions = {
  checkCamera: async () => cameraPermission,
  requestCamera: async () => cameraPermission,
  /** Simulates a user who allows the camera in Settings and returns to the app. */
  async openSettings() {
    cameraPermission = 'granted';
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
