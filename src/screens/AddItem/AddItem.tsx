import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import type { IconName } from '../../components/Icon';
import PhotoSheet from '../../components/PhotoSheet';
import MethodTile from './MethodTile';

type TileMethod = 'link' | 'scan' | 'photo' | 'ideas';
type Method = TileMethod | 'manual';

const TILES: { method: TileMethod; icon: IconName }[] = [
  { method: 'link', icon: 'link' },
  { method: 'scan', icon: 'barcode-outline' },
  { method: 'photo', icon: 'camera-outline' },
  { method: 'ideas', icon: 'bulb-outline' },
];

interface AddItemProps {
  listId: string;
  isVisible: boolean;
  onClose(): void;
}

export default function AddItem({
  listId,
  isVisible,
  onClose,
}: AddItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectedMethod = useRef<Method | null>(null);
  const [isPhotoSheetVisible, setIsPhotoSheetVisible] = useState(false);

  const handlers: Record<Method, () => void> = {
    link: () => navigation.navigate('PasteLink', { listId }),
    scan: () => navigation.navigate('Scanner', { listId }),
    photo: () => setIsPhotoSheetVisible(true),
    ideas: () => navigation.navigate('Ideas', { listId }),
    manual: () => navigation.navigate('ItemForm', { listId }),
  };

  function selectMethod(method: Method): void {
    selectedMethod.current = method;
    onClose();
  }

  function startSelectedMethod(): void {
    const method = selectedMethod.current;
    selectedMethod.current = null;
    if (method) {
      handlers[method]();
    }
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        title={t('listEditor.addGift')}
        onClose={onClose}
        onClosed={startSelectedMethod}
      >
        <View style={styles.grid}>
          {TILES.map(({ method, icon }) => (
            <MethodTile
              key={method}
              icon={icon}
              title={t(`addItem.${method}.title`)}
              description={t(`addItem.${method}.description`)}
              onPress={() => selectMethod(method)}
            />
          ))}
          <Button
            variant="plain"
            label={t('addItem.manual')}
            onPress={() => selectMethod('manual')}
            style={styles.manualButton}
          />
        </View>
      </BottomSheet>
      <PhotoSheet
        isVisible={isPhotoSheetVisible}
        onClose={() => setIsPhotoSheetVisible(false)}
        onPick={photoUri =>
          navigation.navigate('ItemForm', {
            listId,
            photoUri,
            draft: { source: 'photo' },
          })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  manualButton: { width: '100%' },
});
