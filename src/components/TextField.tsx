import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { CONTROL_HEIGHT, RADIUS } from '../libs/layout';
import { MAX_FONT_SCALE, typography } from '../libs/typography';
import AppText from './AppText';
import Field from './Field';
import Icon, { type IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** A unit, such as "kr.". */
  suffix?: string;
  /** A control at the end of the input, such as an `IconButton`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  suffix,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.text : colors.surface;
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      style={style}
    >
      <View
        style={[
          styles.box,
          trailing ? styles.boxWithTrailing : null,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} size={20} color="mutedText" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            inputStyle,
          ]}
        />
        {suffix ? (
          <AppText variant="caption" color="mutedText">
            {suffix}
          </AppText>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

const BORDER_WIDTH = 1.5;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS,
    borderWidth: BORDER_WIDTH,
  },
  boxWithTrailing: { paddingRight: 2 },
  // A lineHeight shifts single-line input text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
