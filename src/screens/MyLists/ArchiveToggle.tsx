import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { TOUCH_TARGET } from '../../libs/layout';

interface ArchiveToggleProps {
  listCount: number;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

export default function ArchiveToggle({
  listCount,
  isExpanded,
  onChange,
}: ArchiveToggleProps): ReactElement {
  const { t } = useTranslation();
  const label = t('myLists.archived', { total: listCount });
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.row}
    >
      <Icon name="archive-outline" size={20} color="mutedText" />
      <AppText variant="bodyStrong" color="mutedText" style={styles.label}>
        {label}
      </AppText>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={18}
        color="mutedText"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: 8,
    paddingHorizontal: 4,
  },
  label: { flex: 1 },
});
