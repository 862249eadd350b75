import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import { useDeleteWithUndo } from '../../libs/hooks/useDeleteWithUndo';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { formatPrice } from '../../libs/utils/price.utils';
import type { Idea } from '../../types/generated';
import type { ListItem } from '../../types/list';
import IdeaImage from './IdeaImage';

interface IdeaSheetProps {
  idea: Idea;
  /** The list's item that was made from `idea`. */
  addedItem: ListItem | undefined;
  isVisible: boolean;
  onAdd(idea: Idea): void;
  onClose(): void;
}

export default function IdeaSheet({
  idea,
  addedItem,
  isVisible,
  onAdd,
  onClose,
}: IdeaSheetProps): ReactElement {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  const showErrorToast = useErrorToast();

  function toggleIdea(): void {
    onClose();
    if (addedItem) {
      deleteWithUndo(addedItem).catch(showErrorToast);
    } else {
      onAdd(idea);
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={idea.name}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon="open-outline"
            label={t('listEditor.openLink')}
            onPress={() => Linking.openURL(idea.url).catch(showErrorToast)}
          />
          <Button
            variant={addedItem ? 'plainDanger' : 'primary'}
            icon={addedItem ? 'trash-outline' : 'add'}
            label={t(addedItem ? 'ideas.remove' : 'ideas.add')}
            onPress={toggleIdea}
          />
        </>
      }
    >
      <IdeaImage idea={idea} style={styles.image} />
      <View style={styles.details}>
        <AppText variant="bodyStrong">
          {idea.shop} ·{' '}
          {t('common.aboutPrice', { price: formatPrice(idea.priceIsk) })}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {t('ideas.estimateHint')}
        </AppText>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 2 },
  details: { gap: 2 },
});
