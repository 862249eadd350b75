import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import { RADIUS } from '../libs/layout';
import Field from './Field';

interface SettingsGroupProps {
  title?: string;
  hint?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export default function SettingsGroup({
  title,
  hint,
  children,
}: SettingsGroupProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Field label={title} hint={hint}>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        {Children.toArray(children).flatMap((row, index) => [
          index > 0 && (
            <View
              key={`divider-${index}`}
              style={[
                styles.divider,
                !isLargeText && styles.iconInset,
                { backgroundColor: colors.border },
              ]}
            />
          ),
          row,
        ])}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  divider: { height: 1 },
  iconInset: { marginLeft: 48 },
});
