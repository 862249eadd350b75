import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GUTTER } from '../libs/layout';
import Button from './Button';
import EmptyState from './EmptyState';

/** Resetting the error boundary remounts the navigator at its first screen. */
export default function CrashFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="warning"
          title={t('crash.title')}
          message={t('crash.message')}
        >
          <Button label={t('crash.restart')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: GUTTER },
});
