import Ionicons from '@react-native-vector-icons/ionicons/static';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import { ScreenToast } from '../../components/Screen';
import Touchable from '../../components/Touchable';
import { palettes } from '../../libs/colors';
import { useAppForeground } from '../../libs/hooks/useAppForeground';
import { useDevice } from '../../libs/hooks/useDevice';
import {
  CONTROL_HEIGHT,
  GUTTER,
  HEADER_HEIGHT,
  PILL_RADIUS,
  RADIUS,
  TOUCH_TARGET,
} from '../../libs/layout';

/** The controls lie on the camera image, so they are dark in both colour schemes. */
const colors = palettes.dark;

interface ViewfinderProps {
  hasPermission: boolean;
  isPaused: boolean;
  onBarcodeScanned(digits: string): void;
  onUnavailable(): void;
  onTypeNumber(): void;
}

export default function Viewfinder({
  hasPermission,
  isPaused,
  onBarcodeScanned,
  onUnavailable,
  onTypeNumber,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { BarcodeScanner } = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useAppForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {hasPermission && (
        <BarcodeScanner
          isActive={isFocused && isForeground && !isPaused}
          isTorchOn={isTorchOn}
          onBarcodeScanned={onBarcodeScanned}
          onUnavailable={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.header, { marginTop: insets.top }]}>
        <Touchable
          aria-label={t('common.close')}
          onPress={() => navigation.goBack()}
          style={styles.roundButton}
        >
          <Ionicons aria-hidden name="close" size={24} color={colors.text} />
        </Touchable>
        <AppText
          role="heading"
          variant="header"
          isCentered
          numberOfLines={1}
          style={[styles.text, styles.title]}
        >
          {t('scanner.title')}
        </AppText>
        <Touchable
          role="switch"
          aria-label={t('scanner.torch')}
          aria-checked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={[styles.roundButton, isTorchOn && styles.selectedButton]}
        >
          <Ionicons
            aria-hidden
            name={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            size={22}
            color={isTorchOn ? colors.onPrimary : colors.text}
          />
        </Touchable>
      </View>
      <View style={styles.target}>
        <View style={styles.frame}>
          <View style={styles.guideLine} />
        </View>
        <AppText variant="detail" isCentered style={styles.text}>
          {t('scanner.hint')}
        </AppText>
      </View>
      <Touchable
        aria-label={t('scanner.typeNumber')}
        onPress={onTypeNumber}
        style={[styles.typeButton, { marginBottom: insets.bottom + 12 }]}
      >
        <Ionicons aria-hidden name="keypad" size={18} color={colors.text} />
        <AppText variant="bodyStrong" isCentered style={styles.text}>
          {t('scanner.typeNumber')}
        </AppText>
      </Touchable>
      <ScreenToast bottom={insets.bottom + 24 + CONTROL_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.border },
  header: {
    zIndex: 1,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
  text: { flexShrink: 1, color: colors.text },
  title: { flex: 1 },
  roundButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surface,
  },
  selectedButton: { backgroundColor: colors.primary },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingHorizontal: 32,
  },
  // The shadow's spread dims the camera image everywhere outside the frame.
  frame: {
    width: '100%',
    maxWidth: 300,
    height: 180,
    justifyContent: 'center',
    borderRadius: 20,
    borderWidth: 3,
    borderColor: colors.primary,
    boxShadow: `0 0 0 1000px ${colors.backdrop}`,
  },
  guideLine: {
    height: 2,
    marginHorizontal: 24,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.accent,
    boxShadow: `0 0 10px ${colors.accent}`,
  },
  typeButton: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    marginHorizontal: GUTTER,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
});
