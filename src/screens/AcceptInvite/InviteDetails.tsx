import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconList from '../../components/IconList';
import Skeleton, {
  SkeletonBadge,
  SkeletonBlock,
  SkeletonLine,
} from '../../components/Skeleton';
import ThemeHero from '../../components/ThemeHero';
import { RADIUS } from '../../libs/layout';
import { formatListSubtitle } from '../../libs/utils/listSummary.utils';
import type { ReceivedInvite } from '../../types/generated';

const HERO_HEIGHT = 168;
const SKELETON_LINE_WIDTHS = ['70%', '55%', '65%'] as const;

export default function InviteDetails({
  invite,
}: {
  invite: ReceivedInvite;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.content}>
      <ThemeHero
        theme={invite.theme}
        title={invite.listTitle}
        subtitle={formatListSubtitle(invite, t)}
        style={styles.hero}
      />
      <AppText role="heading" variant="section">
        {t('acceptInvite.heading', { name: invite.inviterName })}
      </AppText>
      <IconList
        entries={[
          { icon: 'gift-outline', text: t('acceptInvite.canEdit') },
          { icon: 'share-outline', text: t('acceptInvite.canShare') },
          { icon: 'eye-off-outline', text: t('acceptInvite.noSpoilers') },
        ]}
      />
    </View>
  );
}

export function InviteSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.content}>
      <SkeletonBlock style={styles.hero} />
      <SkeletonBlock style={styles.skeletonHeading} />
      {SKELETON_LINE_WIDTHS.map(width => (
        <View key={width} style={styles.skeletonRow}>
          <SkeletonBadge />
          <SkeletonLine width={width} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
  hero: { minHeight: HERO_HEIGHT, borderRadius: RADIUS },
  skeletonHeading: { width: '80%', height: 24 },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
