import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would recreate the output.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a'];

/** Scans with ML Kit. Its package is linked on Android only, and throws when imported on iOS. */
export function useBarcodeOutput(
  onValuesScanned: (values: (string | undefined)[]) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onValuesScanned(barcodes.map(barcode => barcode.rawValue)),
    // The error concerns one frame; scanning continues with the next.
    onError: console.error,
  });
}
