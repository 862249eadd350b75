import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import AppText from './AppText';

interface FieldProps {
  label?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its label above and its hint or error below. */
export default function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="mutedText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
