import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

// AVFoundation reports UPC-A as EAN-13. A new array would recreate the output.
const BARCODE_TYPES: ScannedObjectType[] = ['ean-13', 'ean-8'];

/** Scans with AVFoundation on iOS. Android uses useBarcodeOutput.android.ts. */
export function useBarcodeOutput(
  onValuesScanned: (values: (string | undefined)[]) => void,
): CameraOutput {
  return useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned: objects =>
      onValuesScanned(objects.filter(isScannedCode).map(code => code.value)),
  });
}
