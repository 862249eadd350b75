import type {
  ClipboardAccess,
  Connectivity,
  DeviceServices,
  KeyValueStorage,
  Sharing,
} from '../../../src/services/device.service';
import { BarcodeScanner, CachedImage, DatePicker } from './components';
import { openFileStorage, saveAsDownload } from './files';
import { photos } from './photos';
import { incomingLinks, permissions } from './simulatedDevice';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, subscription);
    window.addEventListener('offline', reportState, subscription);
    reportState();
    return () => subscription.abort();
  },
};

const clipboard: ClipboardAccess = {
  // A browser that denies clipboard access behaves like an empty clipboard.
  readText: () => navigator.clipboard.readText().catch(() => ''),
  writeText: text => navigator.clipboard.writeText(text).catch(console.warn),
};

const sharing: Sharing = {
  // Opening the public link would show the owner what is reserved, so the URL is only displayed.
  async shareLink({ title, url }) {
    // eslint-disable-next-line no-alert -- the prompt stands in for the system share sheet
    window.prompt(title, url);
  },
  async shareFile({ uri, mimeType }) {
    saveAsDownload(uri, `oskastund.${mimeType.split('/')[1]}`);
  },
};

export async function createBrowserServices(): Promise<DeviceServices> {
  return {
    apiUrl: `${location.origin}/api`,
    preferredLanguages: navigator.languages.map(
      tag => new Intl.Locale(tag).language,
    ),
    hideSplashScreen: () => {},
    storage,
    files: await openFileStorage(),
    connectivity,
    clipboard,
    sharing,
    incomingLinks,
    permissions,
    photos,
    BarcodeScanner,
    CachedImage,
    DatePicker,
  };
}
