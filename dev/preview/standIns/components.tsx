import { type ReactElement, useEffect } from 'react';
import { Image, View } from 'react-native';
import type {
  BarcodeScannerProps,
  CachedImageProps,
  DatePickerProps,
} from '../../../src/services/device.service';
import { subscribeToBarcodes } from './simulatedDevice';

const DATE_INPUT_STYLE = {
  margin: 16,
  padding: 12,
  font: '16px Inter-Regular',
};
/** Typing a year passes through 0002, 0020 and 0202, which must not count as picked. */
const EARLIEST_DATE = '1900-01-01';

export function BarcodeScanner({
  isActive,
  onBarcodeScanned,
  style,
}: BarcodeScannerProps): ReactElement {
  useEffect(
    () => (isActive ? subscribeToBarcodes(onBarcodeScanned) : undefined),
    [isActive, onBarcodeScanned],
  );
  return <View style={style} />;
}

export function CachedImage({
  uri,
  style,
  onError,
}: CachedImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      resizeMode="contain"
      style={style}
      onError={onError}
    />
  );
}

export function DatePicker({
  date,
  locale,
  onPick,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Calendar"
      lang={locale}
      defaultValue={date ?? ''}
      style={DATE_INPUT_STYLE}
      onChange={({ target }) =>
        target.value >= EARLIEST_DATE && onPick(target.value)
      }
    />
  );
}
