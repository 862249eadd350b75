import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import ListSummary from '../../components/ListSummary';
import Touchable from '../../components/Touchable';
import {
  formatCountdown,
  formatListSubtitle,
} from '../../libs/utils/listSummary.utils';
import type { GiftList } from '../../types/generated';

export default function ListCard({ list }: { list: GiftList }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reservedUnits, totalUnits } = list.progress;
  const progressLabel =
    totalUnits === 0
      ? t('myLists.noGifts')
      : t('myLists.reserved', { count: reservedUnits, total: totalUnits });
  const countdown = list.eventDate && formatCountdown(list.eventDate, t);
  const labelParts = [
    list.title,
    formatListSubtitle(list, t),
    progressLabel,
    countdown,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ListEditor', { listId: list.id })}
      style={styles.card}
    >
      <ListSummary list={list} variant="card" progressLabel={progressLabel}>
        {countdown ? (
          <AppText variant="caption" color="mutedText">
            {countdown}
          </AppText>
        ) : null}
      </ListSummary>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 14 },
});
