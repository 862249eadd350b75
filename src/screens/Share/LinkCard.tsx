import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ThemeHero from '../../components/ThemeHero';
import { useColors } from '../../libs/hooks/useColors';
import { RADIUS } from '../../libs/layout';
import { formatDate } from '../../libs/utils/date.utils';
import type { GiftList, Theme } from '../../types/generated';

interface CardContent {
  theme: Theme;
  title: string;
  date?: string;
}

/** Mirrors `buildLinkCard` in server/internal/guest/link_card.go. */
function getCardContent(list: GiftList, t: TFunction): CardContent {
  if (list.hasPassword) {
    return { theme: 'classic', title: t('share.lockedCardTitle') };
  }
  const { theme, title, eventDate } = list;
  return {
    theme,
    title,
    date: eventDate ? formatDate(eventDate, t) : undefined,
  };
}

/** The link as messaging apps show it. It is drawn locally, so it needs no network. */
export default function LinkCard({ list }: { list: GiftList }): ReactElement {
  const colors = useColors();
  const translateForGuests = useTranslation().i18n.getFixedT(list.guestLocale);
  const { theme, title, date } = getCardContent(list, translateForGuests);
  const description = [date, translateForGuests('share.cardDescription')]
    .filter(Boolean)
    .join(' · ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}, ${description}`}
      accessibilityLanguage={list.guestLocale}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <ThemeHero
        variant="linkCard"
        theme={theme}
        title={title}
        subtitle={date}
      />
      <View style={styles.text}>
        <AppText variant="detailStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The small corner makes it read as a message bubble.
  card: {
    maxWidth: 292,
    borderRadius: RADIUS + 4,
    borderBottomLeftRadius: 4,
    overflow: 'hidden',
  },
  text: { gap: 1, paddingHorizontal: 12, paddingVertical: 10 },
});
