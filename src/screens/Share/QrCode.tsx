import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode, { type QRCodeProps } from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { RADIUS } from '../../libs/layout';

const DISPLAY_SIZE = 196;
/** In points: 1,280 to 1,920 pixels on a phone, or at least 10 cm at 300 dpi. */
const EXPORT_SIZE = 640;
/** Scanners need a margin of 4 modules, and the shortest share URL takes 25 a side. */
const QUIET_ZONE_RATIO = 4 / 25;
const MODULE_COLOR = '#000000';
const BACKGROUND_COLOR = '#FFFFFF';

export interface QrCodeHandle {
  /** Resolves to a base64 PNG. */
  exportImage(): Promise<string>;
}

interface QrCodeProps {
  url: string;
  ref: Ref<QrCodeHandle>;
}

function getCodeProps(url: string, size: number): QRCodeProps {
  return {
    value: url,
    size,
    quietZone: size * QUIET_ZONE_RATIO,
    color: MODULE_COLOR,
    backgroundColor: BACKGROUND_COLOR,
  };
}

/**
 * Dark on white in both colour schemes, since many scanners reject inverted codes.
 * iOS exports an SVG only at its layout size, so a large copy lies under the visible one.
 */
export default function QrCode({ url, ref }: QrCodeProps): ReactElement {
  const { t } = useTranslation();
  const exportSvg = useRef<Svg>(null);
  useImperativeHandle(ref, () => ({
    exportImage: () =>
      new Promise(resolve => exportSvg.current?.toDataURL(resolve)),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('share.qrCode')}
      accessibilityIgnoresInvertColors
      style={styles.frame}
    >
      <View style={styles.exportCopy}>
        <QRCode
          {...getCodeProps(url, EXPORT_SIZE)}
          getRef={svg => {
            exportSvg.current = svg;
          }}
        />
      </View>
      <View style={styles.cover}>
        <QRCode {...getCodeProps(url, DISPLAY_SIZE)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: DISPLAY_SIZE,
    height: DISPLAY_SIZE,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  // The offset keeps its modules away from the frame's antialiased edges.
  exportCopy: {
    position: 'absolute',
    top: DISPLAY_SIZE * 0.75,
    left: DISPLAY_SIZE * 0.75,
    width: EXPORT_SIZE,
    height: EXPORT_SIZE,
  },
  cover: { backgroundColor: BACKGROUND_COLOR },
});
