import { useRef, useState, type ReactElement } from 'react';
import { normalizeBarcode } from '../../libs/utils/barcode.utils';
import type { ScreenProps } from '../../types/navigation';
import BarcodeSheet from './BarcodeSheet';
import CameraProblem from './CameraProblem';
import { useCameraPermission } from './useCameraPermission';
import Viewfinder from './Viewfinder';

export default function Scanner({
  navigation,
  route,
}: ScreenProps<'Scanner'>): ReactElement {
  const { listId } = route.params;
  const permission = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasBarcode = useRef(false);
  const cameraStatus = hasCameraFailed ? 'unavailable' : permission;
  const openSheet = (): void => setIsSheetVisible(true);

  /** The camera reports a code for every frame, and a misread has a wrong check digit. */
  function openItemForm(digits: string): void {
    const barcode = normalizeBarcode(digits);
    if (barcode !== null && !hasBarcode.current) {
      hasBarcode.current = true;
      navigation.replace('ItemForm', {
        listId,
        draft: { barcode, source: 'scan' },
      });
    }
  }

  return (
    <>
      {cameraStatus === 'denied' || cameraStatus === 'unavailable' ? (
        <CameraProblem status={cameraStatus} onTypeNumber={openSheet} />
      ) : (
        <Viewfinder
          hasPermission={cameraStatus === 'granted'}
          isPaused={isSheetVisible}
          onBarcodeScanned={openItemForm}
          onUnavailable={() => setHasCameraFailed(true)}
          onTypeNumber={openSheet}
        />
      )}
      <BarcodeSheet
        isVisible={isSheetVisible}
        onSubmit={openItemForm}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
