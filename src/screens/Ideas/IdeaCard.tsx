import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { SkeletonBlock } from '../../components/Skeleton';
import Touchable from '../../components/Touchable';
import { useColors } from '../../libs/hooks/useColors';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { PILL_RADIUS } from '../../libs/layout';
import { formatPrice } from '../../libs/utils/price.utils';
import type { Idea } from '../../types/generated';
import IdeaImage from './IdeaImage';

/** Half of the gap between the grid's columns. */
export const CARD_MARGIN = 6;

/** The card's share of the row, and the proportions of its image. */
function useCardLayout(): { width: DimensionValue; aspectRatio: number } {
  return useIsLargeText()
    ? { width: '100%', aspectRatio: 2 }
    : { width: '50%', aspectRatio: 1.15 };
}

interface IdeaCardProps {
  idea: Idea;
  isOnList: boolean;
  onAdd(idea: Idea): void;
  onOpen(idea: Idea): void;
}

function IdeaCard({
  idea,
  isOnList,
  onAdd,
  onOpen,
}: IdeaCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, aspectRatio } = useCardLayout();
  const { name, shop } = idea;
  const price = t('common.aboutPrice', { price: formatPrice(idea.priceIsk) });
  return (
    <View style={[styles.card, { width }]}>
      <Touchable
        aria-label={`${name}, ${shop}, ${price}`}
        onPress={() => onOpen(idea)}
      >
        <IdeaImage idea={idea} style={[styles.image, { aspectRatio }]} />
        <AppText variant="detailStrong" numberOfLines={3} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {shop}
        </AppText>
        <AppText variant="chip">{price}</AppText>
      </Touchable>
      <View style={[styles.overlay, { aspectRatio }]}>
        <IconButton
          icon={isOnList ? 'checkmark' : 'add'}
          color={isOnList ? 'onPrimary' : 'text'}
          label={t(isOnList ? 'ideas.onListLabel' : 'ideas.addLabel', { name })}
          onPress={() => (isOnList ? onOpen(idea) : onAdd(idea))}
          style={[
            styles.addButton,
            { backgroundColor: isOnList ? colors.primary : colors.background },
          ]}
        />
      </View>
    </View>
  );
}

export default memo(IdeaCard);

export function IdeaCardSkeleton(): ReactElement {
  const { width, aspectRatio } = useCardLayout();
  return (
    <View style={[styles.card, { width }]}>
      <SkeletonBlock style={[styles.image, { aspectRatio }]} />
      <SkeletonBlock style={styles.nameSkeleton} />
      <SkeletonBlock style={styles.priceSkeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_MARGIN, paddingBottom: 18 },
  image: { width: '100%' },
  name: { marginTop: 8, marginBottom: 1 },
  // Covers the image from outside the card's button: screen readers skip nested buttons.
  overlay: {
    position: 'absolute',
    top: 0,
    left: CARD_MARGIN,
    right: CARD_MARGIN,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  addButton: {
    margin: 6,
    borderRadius: PILL_RADIUS,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.16)',
  },
  nameSkeleton: { width: '80%', height: 14, marginTop: 12 },
  priceSkeleton: { width: '50%', height: 12, marginTop: 8, marginBottom: 12 },
});
