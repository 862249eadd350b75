import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Illustration from '../../components/Illustration';
import Touchable from '../../components/Touchable';
import { useColors } from '../../libs/hooks/useColors';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { RADIUS } from '../../libs/layout';
import type { ReceivedInvite } from '../../types/generated';

export default function InviteCard({
  invite,
}: {
  invite: ReceivedInvite;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const title = t('myLists.inviteTitle', { title: invite.listTitle });
  const message = t('myLists.inviteMessage', { name: invite.inviterName });
  return (
    <Touchable
      aria-label={`${title}, ${message}`}
      onPress={() =>
        navigation.navigate('AcceptInvite', { token: invite.token })
      }
      style={[styles.card, { backgroundColor: colors.accentTint }]}
    >
      {!isLargeText && <Illustration name="envelope" size={40} />}
      <View style={styles.text}>
        <AppText variant="detailStrong">{title}</AppText>
        <AppText variant="caption" color="accentText">
          {message}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: RADIUS,
  },
  text: { flex: 1, gap: 2 },
});
