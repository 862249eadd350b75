import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../libs/colors';
import { useColors } from '../libs/hooks/useColors';
import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import { CONTROL_HEIGHT, RADIUS } from '../libs/layout';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'plain' | 'danger' | 'plainDanger';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { background?: ColorName; label: ColorName }
> = {
  primary: { background: 'primary', label: 'onPrimary' },
  secondary: { background: 'surface', label: 'text' },
  plain: { label: 'text' },
  danger: { background: 'danger', label: 'onDanger' },
  plainDanger: { label: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner in place of the label and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, label: labelColor } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isLoading && styles.loading,
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && !isLargeText && (
          <Icon name={icon} size={20} color={labelColor} />
        )}
        <AppText
          variant="bodyStrong"
          color={labelColor}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={colors[labelColor]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    borderRadius: RADIUS,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  loading: { opacity: 0.8 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
