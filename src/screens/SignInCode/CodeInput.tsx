import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '../../components/AppText';
import { useColors } from '../../libs/hooks/useColors';
import { RADIUS } from '../../libs/layout';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange(digits: string): void;
}

/** One box per digit, under a single invisible input that takes typing, pasting and autofill. */
export default function CodeInput({
  value,
  hasError,
  onChange,
}: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    const addedDigits = digits.startsWith(value)
      ? digits.slice(value.length)
      : '';
    // A whole pasted code, or any digit after a complete code, starts a new one.
    const isNewCode =
      addedDigits.length === CODE_LENGTH ||
      (value.length === CODE_LENGTH && addedDigits !== '');
    onChange((isNewCode ? addedDigits : digits).slice(0, CODE_LENGTH));
  }

  function getBorderColor(index: number): string {
    if (hasError) {
      return colors.danger;
    }
    return isFocused && index === value.length ? colors.text : colors.surface;
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              {
                backgroundColor: colors.surface,
                borderColor: getBorderColor(index),
              },
            ]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      {/* No caretHidden: without a caret, the system shows no Paste menu. */}
      <TextInput
        aria-label={t('signIn.code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1.5,
  },
  input: {
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
    color: 'transparent',
    // A tap on any box then puts the caret after the last digit.
    fontSize: 1,
  },
});
