import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';
import type { BarcodeScannerProps } from '../device.service';
import { useBarcodeOutput } from './useBarcodeOutput';

/** `useCameraDevice` returns undefined both while loading and without a camera; this hook tells them apart. */
function useBackCamera(onUnavailable: () => void): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportUnavailable = useEffectEvent(() => onUnavailable());

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      camera => (camera ? setDevice(camera) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  return device;
}

export default function BarcodeScanner({
  isActive,
  isTorchOn,
  onBarcodeScanned,
  onUnavailable,
  style,
}: BarcodeScannerProps): ReactElement {
  const device = useBackCamera(onUnavailable);
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);

  const output = useBarcodeOutput(values => {
    const digits = values.find(Boolean);
    if (digits) {
      onBarcodeScanned(digits);
    }
  });

  // The torchMode prop would report a torch failure through onError, as if the camera had failed.
  useEffect(() => {
    if (isRunning && device?.hasTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(console.error);
    }
  }, [device, isRunning, isTorchOn]);

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      ref={cameraRef}
      device={device}
      isActive={isActive}
      outputs={[output]}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onUnavailable}
      style={style}
    />
  );
}
