import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** The whole screen for a list that was deleted, or that the user was removed from. */
export default function ListUnavailable(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        illustration="magnifier"
        title={t('listUnavailable.title')}
        message={t('listUnavailable.message')}
      >
        <Button
          label={t('listUnavailable.back')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </EmptyState>
    </Screen>
  );
}
