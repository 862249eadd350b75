import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ListSummary from '../../components/ListSummary';
import Notice from '../../components/Notice';
import Touchable from '../../components/Touchable';
import { GUTTER, TOUCH_TARGET } from '../../libs/layout';
import type { GiftList } from '../../types/generated';
import NoSpoilersSheet from './NoSpoilersSheet';

export default function ListHeader({ list }: { list: GiftList }): ReactElement {
  const { t } = useTranslation();
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  const percent = list.progress.reservedPercent;
  return (
    <View style={styles.header}>
      <ListSummary
        list={list}
        variant="header"
        progressLabel={t('listEditor.reservedPercent', { percent })}
      >
        <Touchable
          aria-label={t('listEditor.noSpoilers')}
          onPress={() => setIsExplanationVisible(true)}
          style={styles.noSpoilers}
        >
          <Icon name="eye-off-outline" size={16} color="mutedText" />
          <AppText variant="caption" color="mutedText">
            {t('listEditor.noSpoilers')}
          </AppText>
        </Touchable>
      </ListSummary>
      {list.status === 'archived' && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('listEditor.archived')}
        />
      )}
      <NoSpoilersSheet
        isVisible={isExplanationVisible}
        onClose={() => setIsExplanationVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: 8 },
  // The negative margin gives a full touch target without making the line taller.
  noSpoilers: {
    minHeight: TOUCH_TARGET,
    marginVertical: -12,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
});
