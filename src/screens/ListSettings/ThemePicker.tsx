import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Field from '../../components/Field';
import ThemeHero from '../../components/ThemeHero';
import Touchable from '../../components/Touchable';
import { useColors } from '../../libs/hooks/useColors';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { RADIUS } from '../../libs/layout';
import { THEME_NAMES } from '../../libs/themes';
import type { Theme } from '../../types/generated';

const RING_WIDTH = 2;

interface ThemePickerProps {
  value: Theme;
  onChange(theme: Theme): void;
}

export default function ThemePicker({
  value,
  onChange,
}: ThemePickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const label = t('listSettings.theme');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {THEME_NAMES.map(theme => (
          <Touchable
            key={theme}
            role="radio"
            aria-label={t(`theme.${theme}`)}
            aria-checked={theme === value}
            onPress={() => onChange(theme)}
            style={[
              styles.ring,
              isLargeText && styles.fullWidth,
              {
                borderColor: theme === value ? colors.text : colors.background,
              },
            ]}
          >
            <ThemeHero
              variant="tile"
              theme={theme}
              title={t(`theme.${theme}`)}
              style={styles.tile}
            />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The tiles align with the gutter, and the selection ring lies outside it.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    marginHorizontal: -2 * RING_WIDTH,
    marginVertical: -RING_WIDTH,
  },
  ring: {
    flexBasis: '40%',
    flexGrow: 1,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS + 2 * RING_WIDTH,
  },
  fullWidth: { flexBasis: '100%' },
  tile: { flexGrow: 1, borderRadius: RADIUS },
});
