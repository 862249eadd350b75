import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, TOUCH_TARGET } from '../libs/layout';
import AppText from './AppText';
import IconButton from './IconButton';

export interface HeaderProps {
  title?: string;
  /** Replaces the back button. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

export default function Header({
  title,
  headerLeft,
  headerRight,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {headerLeft ?? (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="header" isCentered numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side}>{headerRight}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  side: { minWidth: TOUCH_TARGET, alignItems: 'center' },
  title: { flex: 1 },
});
