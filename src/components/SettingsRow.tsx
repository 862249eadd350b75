import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  onPress(): void;
  /** False for a row that acts in place instead of opening a screen or sheet. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export default function SettingsRow({
  icon,
  label,
  description,
  value,
  onPress,
  isDestructive = false,
  hasChevron = !isDestructive,
  isLoading = false,
}: SettingsRowProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      {!isLargeText && <Icon name={icon} color={color} />}
      <View style={styles.content}>
        <View style={styles.labelAndValue}>
          <AppText color={color} style={styles.text}>
            {label}
          </AppText>
          {value ? (
            <AppText variant="detail" color="mutedText" style={styles.text}>
              {value}
            </AppText>
          ) : null}
        </View>
        {description ? (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        ) : null}
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors.text} />}
      {hasChevron && !isLoading && (
        <Icon name="chevron-forward" size={16} color="mutedText" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  content: { flex: 1 },
  // The value moves below the label when both do not fit on one line.
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: { maxWidth: '100%' },
});
