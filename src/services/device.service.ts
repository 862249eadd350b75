import type { ComponentType } from 'react';
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';
import type { Locale } from '../types/generated';

export type Unsubscribe = () => void;

/** Small values that survive a restart and are excluded from device backups. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One flat, durable directory that is private to the app. `name` has no slash. */
export interface FileStorage {
  listFileNames(): Promise<string[]>;
  /** Resolves to null when the file does not exist. Invalid UTF-8 is no error. */
  readText(name: string): Promise<string | null>;
  /** Not atomic: a crash can leave the file truncated. */
  writeText(name: string, content: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  removeFile(name: string): Promise<void>;
  /** Copies a temporary file, such as a resized photo, into the directory. */
  importFile(sourceUri: string, name: string): Promise<void>;
  /** The URI is valid until the app restarts, so store `name` instead. */
  getFileUri(name: string): string;
  /** Returns the value that `FormData.append` takes for the JPEG at `uri`. */
  createUploadPart(uri: string): Promise<Blob>;
  /** Saves the response as a temporary file and resolves to its URI. Rejects unless the status is 200. */
  downloadFile(request: DownloadRequest): Promise<string>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  name: string;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then with every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ClipboardAccess {
  readText(): Promise<string>;
  writeText(text: string): void;
}

/** The system share sheet. Dismissing it resolves. */
export interface Sharing {
  shareLink(content: { title: string; url: string }): Promise<void>;
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
}

export interface IncomingLinks {
  /**
   * Calls `listener` once for the link that launched the app and once for each later link:
   * `<scheme>://share?text=<encoded text>` for shared text, and
   * `https://<host>/invites/<token>` or `<scheme>://invites/<token>` for an invite.
   */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export type PermissionStatus = 'granted' | 'denied' | 'unavailable';

export interface Permissions {
  /** Never prompts. */
  checkCamera(): Promise<PermissionStatus>;
  /** Prompts when the system still allows a prompt. */
  requestCamera(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface ResizeOptions {
  /** The longest side in pixels. A smaller photo is not enlarged. */
  maxSide: number;
  /** JPEG quality from 1 to 100. */
  quality: number;
}

export interface Photos {
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Writes an upright temporary JPEG without metadata. */
  resizePhoto(
    uri: string,
    options: ResizeOptions,
  ): Promise<{ uri: string; byteCount: number }>;
  saveToLibrary(pngBase64: string): Promise<'saved' | 'denied'>;
  /** Downloads images into the disk cache of `CachedImage`. */
  prefetchImages(uris: string[]): void;
}

export interface BarcodeScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every camera frame that holds an EAN-13, EAN-8 or UPC-A code. */
  onBarcodeScanned(digits: string): void;
  /** Called when the device has no camera or the camera fails. */
  onUnavailable(): void;
  style: StyleProp<ViewStyle>;
}

/** Shows the whole image without stretching it, and caches it on disk. */
export interface CachedImageProps {
  uri: string;
  style: StyleProp<ImageStyle>;
  onError?(): void;
}

/** Mounted while the user picks: an inline calendar on iOS, a dialog on Android. */
export interface DatePickerProps {
  /** `YYYY-MM-DD`; null starts at today. */
  date: string | null;
  locale: Locale;
  onPick(date: string): void;
  onDismiss(): void;
}

/** Everything that the app needs from the device. The entry point passes it to `<App>`. */
export interface DeviceServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  /** The user's language codes, most preferred first. */
  preferredLanguages: string[];
  hideSplashScreen(): void;
  storage: KeyValueStorage;
  files: FileStorage;
  connectivity: Connectivity;
  clipboard: ClipboardAccess;
  sharing: Sharing;
  incomingLinks: IncomingLinks;
  permissions: Permissions;
  photos: Photos;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  CachedImage: ComponentType<CachedImageProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
