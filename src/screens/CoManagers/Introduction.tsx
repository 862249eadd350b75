import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Illustration from '../../components/Illustration';
import { GUTTER } from '../../libs/layout';

interface IntroductionProps {
  /** Leaves out the illustration and the heading, to make room for the rows. */
  isCompact: boolean;
}

export default function Introduction({
  isCompact,
}: IntroductionProps): ReactElement {
  const { t } = useTranslation();
  const message = (
    <AppText variant="detail" color="mutedText" isCentered={!isCompact}>
      {t('coManagers.introductionMessage')}
    </AppText>
  );
  if (isCompact) {
    return message;
  }
  return (
    <View style={styles.introduction}>
      <Illustration name="handshake" />
      <AppText role="heading" variant="section" isCentered>
        {t('coManagers.introductionTitle')}
      </AppText>
      {message}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 6, paddingVertical: GUTTER },
});
