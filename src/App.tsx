import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ConfirmationDialog from './components/ConfirmationDialog';
import CrashFallback from './components/CrashFallback';
import ToastTimer from './components/ToastTimer';
import { useColors } from './libs/hooks/useColors';
import { useDevice } from './libs/hooks/useDevice';
import { useLocale } from './libs/hooks/useLocale';
import { useSession } from './libs/hooks/useSession';
import i18n from './libs/i18n';
import RootNavigator from './RootNavigator';
import type { DeviceServices } from './services/device.service';
import AppServicesProvider from './state/AppServicesProvider';

export default function App({
  services,
}: {
  services: DeviceServices;
}): ReactElement {
  const colors = useColors();
  const isDark = useColorScheme() === 'dark';
  return (
    <AppServicesProvider device={services}>
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: colors.background }]}
      >
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <AppContent />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppServicesProvider>
  );
}

/** Renders nothing, behind the splash screen, until the stored session has been read. */
function AppContent(): ReactElement | null {
  const device = useDevice();
  const { locale } = useLocale();
  const isRestoring = useSession().status === 'restoring';

  useLayoutEffect(() => {
    i18n.changeLanguage(locale);
  }, [locale]);

  useEffect(() => {
    if (!isRestoring) {
      device.hideSplashScreen();
    }
  }, [isRestoring, device]);

  if (isRestoring) {
    return null;
  }
  return (
    <ErrorBoundary FallbackComponent={CrashFallback}>
      <RootNavigator />
      <ConfirmationDialog />
      <ToastTimer />
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
