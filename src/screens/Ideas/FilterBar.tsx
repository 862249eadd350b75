import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../libs/layout';
import type { IdeaFilters } from '../../services/remote.service';
import { zAgeBand, zOccasion, zPriceBand } from '../../types/generated/zod.gen';
import FilterChip from './FilterChip';

const OCCASIONS = zOccasion.exclude(['other']).options;

interface FilterBarProps {
  filters: IdeaFilters;
  onChange(filters: IdeaFilters): void;
}

export default function FilterBar({
  filters,
  onChange,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        title={t('listSettings.occasion')}
        anyLabel={t('ideas.anyOccasion')}
        options={OCCASIONS.map(value => ({
          value,
          label: t(`occasion.${value}`),
        }))}
        value={filters.occasion}
        onChange={occasion => onChange({ ...filters, occasion })}
      />
      <FilterChip
        title={t('ideas.age')}
        anyLabel={t('ideas.anyAge')}
        options={zAgeBand.options.map(value => ({
          value,
          label: t(`ideas.ageBands.${value}`),
        }))}
        value={filters.age}
        onChange={age => onChange({ ...filters, age })}
      />
      <FilterChip
        title={t('itemForm.price')}
        anyLabel={t('ideas.anyPrice')}
        options={zPriceBand.options.map(value => ({
          value,
          label: t(`ideas.priceBands.${value}`),
        }))}
        value={filters.price}
        onChange={price => onChange({ ...filters, price })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
});
