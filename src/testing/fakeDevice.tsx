import axios from 'axios';
import { useEffect, type ComponentType } from 'react';
import { Image, View } from 'react-native';
import type {
  BarcodeScannerProps,
  DatePickerProps,
  DeviceServices,
  PermissionStatus,
  PhotoResult,
} from '../services/device.service';
import type { User } from '../types/generated';
import { FAKE_API_URL, type FakeApi } from './fakeApi';
import {
  createFakeDisk,
  createFakeFiles,
  createFakeStorage,
  type FakeDisk,
} from './fakeDisk';

export interface FakeDeviceOptions {
  /** Starts the device with this user's session stored. */
  user?: User;
  preferredLanguages?: string[];
}

/** What the device responds with. Tests assign to it. */
export interface FakeDeviceState {
  clipboardText: string;
  cameraPermission: PermissionStatus;
  /** What a prompt changes `cameraPermission` to; by default it stays. */
  cameraPromptResult: PermissionStatus | null;
  photoResult: PhotoResult;
  libraryResult: 'saved' | 'denied';
}

export interface FakeDevice {
  /** Passing it to a new `<App>` is a restart on the same disk. */
  services: DeviceServices;
  state: FakeDeviceState;
  disk: FakeDisk;
  /** Airplane mode: reports the change and makes requests fail. */
  setConnected(isConnected: boolean): void;
  /** Before the app is rendered, this is the link that launches it. */
  openLink(url: string): void;
  scanBarcode(digits: string): void;
  failScanner(): void;
  pickDate(date: string): void;
}

/** A component that draws an empty view, and the props that it is mounted with. */
function createPropsRecorder<Props>(testID: string): {
  Component: ComponentType<Props>;
  getProps(): Props;
} {
  let mountedProps: Props | null = null;
  return {
    Component(props) {
      useEffect(() => {
        mountedProps = props;
        return () => {
          mountedProps = null;
        };
      });
      return <View testID={testID} />;
    },
    getProps() {
      if (mountedProps === null) {
        throw new Error(`${testID} is not mounted`);
      }
      return mountedProps;
    },
  };
}

/** Also makes `api` the default adapter of axios, which every client created afterwards inherits. */
export function createFakeDevice(
  api: FakeApi,
  { user, preferredLanguages = ['en'] }: FakeDeviceOptions = {},
): FakeDevice {
  axios.defaults.adapter = api.adapter;
  const disk = createFakeDisk(user && api.seedSession(user));
  const scanner = createPropsRecorder<BarcodeScannerProps>('barcode-scanner');
  const datePicker = createPropsRecorder<DatePickerProps>('date-picker');
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const linkListeners = new Set<(url: string) => void>();
  const launchUrls: string[] = [];
  let isConnected = true;
  const state: FakeDeviceState = {
    clipboardText: '',
    cameraPermission: 'granted',
    cameraPromptResult: null,
    photoResult: { status: 'picked', uri: 'file:///temporary/photo.jpg' },
    libraryResult: 'saved',
  };

  const services: DeviceServices = {
    apiUrl: FAKE_API_URL,
    preferredLanguages,
    hideSplashScreen: jest.fn(),
    storage: createFakeStorage(disk),
    files: createFakeFiles(disk),
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isConnected);
        return () => connectivityListeners.delete(listener);
      },
    },
    clipboard: {
      readText: async () => state.clipboardText,
      writeText(text) {
        state.clipboardText = text;
      },
    },
    sharing: {
      shareLink: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    incomingLinks: {
      subscribe(listener) {
        linkListeners.add(listener);
        launchUrls.splice(0).forEach(url => listener(url));
        return () => linkListeners.delete(listener);
      },
    },
    permissions: {
      checkCamera: async () => state.cameraPermission,
      async requestCamera() {
        state.cameraPermission =
          state.cameraPromptResult ?? state.cameraPermission;
        return state.cameraPermission;
      },
      openSettings: jest.fn(async () => {}),
    },
    photos: {
      pickPhoto: jest.fn(async () => state.photoResult),
      resizePhoto: jest.fn(async uri => ({ uri, byteCount: 200_000 })),
      saveToLibrary: jest.fn(async () => state.libraryResult),
      prefetchImages: jest.fn(),
    },
    BarcodeScanner: scanner.Component,
    DatePicker: datePicker.Component,
    CachedImage: ({ uri, ...props }) => (
      <Image testID="cached-image" source={{ uri }} {...props} />
    ),
  };

  return {
    services,
    state,
    disk,
    setConnected(newIsConnected) {
      isConnected = newIsConnected;
      api.setNetwork(isConnected ? 'online' : 'unreachable');
      connectivityListeners.forEach(listener => listener(isConnected));
    },
    openLink(url) {
      if (linkListeners.size === 0) {
        launchUrls.push(url);
      }
      linkListeners.forEach(listener => listener(url));
    },
    scanBarcode(digits) {
      const { isActive, onBarcodeScanned } = scanner.getProps();
      if (isActive) {
        onBarcodeScanned(digits);
      }
    },
    failScanner: () => scanner.getProps().onUnavailable(),
    pickDate: date => datePicker.getProps().onPick(date),
  };
}
