import AsyncStorage from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import type { DeviceServices } from '../device.service';
import BarcodeScanner from './BarcodeScanner';
import { getApiUrl } from './buildSettings';
import CachedImage from './CachedImage';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import DatePicker from './DatePicker';
import { files } from './files';
import { createIncomingLinks } from './incomingLinks';
import { permissions } from './permissions';
import { photos } from './photos';
import { sharing } from './sharing';

export function createNativeServices(): DeviceServices {
  return {
    apiUrl: getApiUrl(),
    preferredLanguages: getLocales().map(locale => locale.languageCode),
    hideSplashScreen: () => {
      BootSplash.hide({ fade: true }).catch(console.error);
    },
    // Of AsyncStorage's stores, only this default one is excluded from iOS backups.
    storage: AsyncStorage,
    files,
    connectivity: createConnectivity(),
    clipboard,
    sharing,
    incomingLinks: createIncomingLinks(),
    permissions,
    photos,
    BarcodeScanner,
    CachedImage,
    DatePicker,
  };
}
