import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SharedValue } from 'react-native-reanimated';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { useColors } from '../../libs/hooks/useColors';
import { GUTTER } from '../../libs/layout';
import type { ListItem } from '../../types/list';
import ItemDetails from './ItemDetails';
import type { ItemCommand, RunItemCommand } from './useItemCommands';
import { useTapHandlers } from './useTapHandlers';

const DELETE_SWIPE_DISTANCE = 110;
/** Never reached, which leaves a swipe to the right to iOS's back gesture. */
const RIGHT_SWIPE_OFFSET = 10_000;

interface ItemRowProps {
  item: ListItem;
  isFirst: boolean;
  isLast: boolean;
  isTouching: SharedValue<boolean>;
  onCommand: RunItemCommand;
  onOpenMenu(item: ListItem): void;
}

function ItemRow({
  item,
  isFirst,
  isLast,
  isTouching,
  onCommand,
  onOpenMenu,
}: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const drag = useReorderableDrag();
  const isDragged = useIsActive();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const detailsTap = useTapHandlers(() => onCommand('edit', item));
  const handleTap = useTapHandlers(() => onOpenMenu(item));

  function startDrag(): void {
    if (isTouching.get()) {
      drag();
    }
  }

  async function deleteSwipedItem(): Promise<void> {
    if (!(await onCommand('delete', item))) {
      swipeableRef.current?.close();
    }
  }

  const accessibilityActions = [
    ...(isFirst ? [] : [{ name: 'moveUp', label: t('listEditor.moveUp') }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('listEditor.moveDown') }]),
    { name: 'delete', label: t('common.delete') },
  ];

  return (
    <View style={isDragged && styles.dragged}>
      <Swipeable
        ref={swipeableRef}
        rightThreshold={DELETE_SWIPE_DISTANCE}
        dragOffsetFromLeft={RIGHT_SWIPE_OFFSET}
        onSwipeableOpen={deleteSwipedItem}
        renderRightActions={() => (
          <View style={[styles.deletion, { backgroundColor: colors.danger }]}>
            <Icon name="trash-outline" size={24} color="onDanger" />
          </View>
        )}
      >
        <View style={[styles.row, { backgroundColor: colors.background }]}>
          <ItemDetails
            item={item}
            {...detailsTap}
            onLongPress={startDrag}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={({ nativeEvent }) =>
              onCommand(nativeEvent.actionName as ItemCommand, item)
            }
          />
          <IconButton
            role="switch"
            aria-checked={item.favourite}
            label={t('listEditor.favourite', { name: item.name })}
            icon={item.favourite ? 'star' : 'star-outline'}
            size={22}
            color={item.favourite ? 'accent' : 'mutedText'}
            onPress={() => onCommand('toggleFavourite', item)}
          />
          <IconButton
            label={t('listEditor.options', { name: item.name })}
            icon="reorder-two-outline"
            size={22}
            color="mutedText"
            onPressIn={event => {
              handleTap.onPressIn(event);
              startDrag();
            }}
            onPress={handleTap.onPress}
          />
        </View>
      </Swipeable>
    </View>
  );
}

export default memo(ItemRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  dragged: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)' },
  // Inset, so that rounding never shows a red line between two rows.
  deletion: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: 1,
    paddingRight: 28,
  },
});
