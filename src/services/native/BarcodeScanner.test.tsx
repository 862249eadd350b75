import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useObjectOutput,
  type CameraDevice,
  type ScannedObject,
} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type Barcode,
} from 'react-native-vision-camera-barcode-scanner';
import BarcodeScanner from './BarcodeScanner';
import { useBarcodeOutput as useAndroidBarcodeOutput } from './useBarcodeOutput.android';

const mockSetTorchMode = jest.fn(async (_mode: string) => {});

jest.mock('react-native-vision-camera', () => ({
  Camera: ({ ref }: { ref: { current: unknown } }) => {
    ref.current = { controller: { setTorchMode: mockSetTorchMode } };
    return null;
  },
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const onBarcodeScanned = jest.fn();
const onUnavailable = jest.fn();
const getCamera = jest.mocked(getDefaultCameraDevice);

async function renderScanner(isTorchOn = false) {
  render(
    <BarcodeScanner
      isActive
      isTorchOn={isTorchOn}
      onBarcodeScanned={onBarcodeScanned}
      onUnavailable={onUnavailable}
      style={null}
    />,
  );
  await act(async () => {});
}

function emitFrame(values: (string | undefined)[]) {
  const [{ onObjectsScanned }] = jest.mocked(useObjectOutput).mock.lastCall!;
  onObjectsScanned?.(
    values.map(value => ({ value }) as unknown as ScannedObject),
  );
}

function emitCameraEvent(name: 'started' | 'error') {
  fireEvent(screen.UNSAFE_getByType(Camera), name);
}

beforeEach(() => {
  jest.clearAllMocks();
  getCamera.mockResolvedValue({ hasTorch: true } as CameraDevice);
});

describe('scanning', () => {
  test('reports the first readable code of a frame', async () => {
    await renderScanner();
    emitFrame([undefined, '5702016368277', '96385074']);
    expect(onBarcodeScanned.mock.calls).toEqual([['5702016368277']]);
  });

  test('reports nothing for a frame without a readable code', async () => {
    await renderScanner();
    emitFrame([undefined]);
    expect(onBarcodeScanned).not.toHaveBeenCalled();
  });

  test('reads the raw values of ML Kit on Android', () => {
    const onValuesScanned = jest.fn();
    renderHook(() => useAndroidBarcodeOutput(onValuesScanned));
    const [options] = jest.mocked(useBarcodeScannerOutput).mock.lastCall!;
    options.onBarcodeScanned([{ rawValue: '036000291452' } as Barcode]);
    expect(onValuesScanned).toHaveBeenCalledWith(['036000291452']);
  });
});

describe('onUnavailable', () => {
  test('is not called while the cameras are loading', async () => {
    getCamera.mockReturnValue(new Promise(() => {}));
    await renderScanner();
    expect(onUnavailable).not.toHaveBeenCalled();
  });

  test('is called when the device has no back camera', async () => {
    getCamera.mockResolvedValue(undefined);
    await renderScanner();
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is called when the cameras fail to load', async () => {
    getCamera.mockRejectedValue(new Error('Camera provider failed'));
    await renderScanner();
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is called when the camera session fails', async () => {
    await renderScanner();
    emitCameraEvent('error');
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

describe('the torch', () => {
  test('turns on only after the camera has started', async () => {
    await renderScanner(true);
    expect(mockSetTorchMode).not.toHaveBeenCalled();
    emitCameraEvent('started');
    expect(mockSetTorchMode).toHaveBeenCalledWith('on');
  });

  test('is not requested from a camera without one', async () => {
    getCamera.mockResolvedValue({ hasTorch: false } as CameraDevice);
    await renderScanner(true);
    emitCameraEvent('started');
    expect(mockSetTorchMode).not.toHaveBeenCalled();
  });
});
