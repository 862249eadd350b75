import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListUnavailable from '../../components/ListUnavailable';
import RejectedEditsNotice from '../../components/RejectedEditsNotice';
import Screen from '../../components/Screen';
import { useList } from '../../libs/hooks/useList';
import { useRefresh } from '../../libs/hooks/useRefresh';
import type { ScreenProps } from '../../types/navigation';
import AddItem from '../AddItem/AddItem';
import ItemList from './ItemList';

export default function ListEditor({
  navigation,
  route,
}: ScreenProps<'ListEditor'>): ReactElement {
  const { listId } = route.params;
  const { t } = useTranslation();
  const list = useList(listId);
  const { refresh } = useRefresh();
  const [isAddItemVisible, setIsAddItemVisible] = useState(false);
  useFocusEffect(useCallback(() => refresh(), [refresh]));

  if (!list) {
    return <ListUnavailable />;
  }
  return (
    <Screen
      isScrollable={false}
      hasOfflineBanner
      headerRight={
        <IconButton
          icon="settings-outline"
          label={t('listEditor.settings')}
          onPress={() => navigation.navigate('ListSettings', { listId })}
        />
      }
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('listEditor.share')}
            onPress={() => navigation.navigate('Share', { listId })}
            style={styles.shareButton}
          />
          <Button
            icon="add"
            label={t('listEditor.addGift')}
            onPress={() => setIsAddItemVisible(true)}
            style={styles.addButton}
          />
        </View>
      }
    >
      <RejectedEditsNotice />
      <ItemList key={listId} list={list} />
      <AddItem
        listId={listId}
        isVisible={isAddItemVisible}
        onClose={() => setIsAddItemVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  shareButton: { flexGrow: 2, paddingHorizontal: 8 },
  addButton: { flexGrow: 3, paddingHorizontal: 8 },
});
