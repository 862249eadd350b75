import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import { RADIUS } from '../libs/layout';
import { THEMES } from '../libs/themes';
import {
  formatListSubtitle,
  sortByEventDate,
} from '../libs/utils/listSummary.utils';
import type { ListView } from '../types/list';
import AppText from './AppText';
import Icon from './Icon';
import Illustration, { type IllustrationName } from './Illustration';
import Touchable from './Touchable';

const OCCASION_ILLUSTRATIONS: Record<ListView['occasion'], IllustrationName> = {
  wedding: 'ring',
  confirmation: 'partyPopper',
  christmas: 'christmasTree',
  birthday: 'cake',
  other: 'gift',
};

interface ListPickerProps {
  lists: ListView[];
  onSelect(list: ListView): void;
}

/** One row per list, upcoming first. Its parent scrolls. */
export default function ListPicker({
  lists,
  onSelect,
}: ListPickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.rows}>
      {sortByEventDate(lists).map(list => {
        const subtitle =
          formatListSubtitle(list, t) ??
          t('common.giftCount', { count: list.items.length });
        return (
          <Touchable
            key={list.id}
            aria-label={`${list.title}, ${subtitle}`}
            onPress={() => onSelect(list)}
            style={[styles.row, { backgroundColor: colors.surface }]}
          >
            {!isLargeText && (
              <View
                style={[
                  styles.tile,
                  { backgroundColor: THEMES[list.theme].heroColor },
                ]}
              >
                <Illustration
                  name={OCCASION_ILLUSTRATIONS[list.occasion]}
                  size={32}
                />
              </View>
            )}
            <View style={styles.text}>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {list.title}
              </AppText>
              <AppText variant="caption" color="mutedText">
                {subtitle}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={16} color="mutedText" />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    paddingRight: 14,
    borderRadius: RADIUS,
  },
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  text: { flex: 1 },
});
