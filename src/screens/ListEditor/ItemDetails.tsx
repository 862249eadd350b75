import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ItemImage from '../../components/ItemImage';
import Touchable, { type TouchableProps } from '../../components/Touchable';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { formatPrice } from '../../libs/utils/price.utils';
import type { ListItem } from '../../types/list';

interface ItemDetailsProps extends TouchableProps {
  item: ListItem;
}

/** The part of a row that opens the item: image, name, shop, price and quantity. */
export default function ItemDetails({
  item,
  ...touchableProps
}: ItemDetailsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { name, shop, priceIsk, quantity } = item;
  const amount = priceIsk === null ? null : formatPrice(priceIsk);
  const price =
    amount && item.isPriceEstimated
      ? t('common.aboutPrice', { price: amount })
      : amount;
  const labelParts = [
    name,
    shop,
    price,
    t('listEditor.quantity', { quantity }),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      delayLongPress={300}
      {...touchableProps}
      style={[styles.details, !isLargeText && styles.row]}
    >
      <ItemImage imageKey={item.imageKey} style={styles.image} />
      <View style={[styles.text, !isLargeText && styles.rowText]}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        {shop ? (
          <AppText variant="caption" color="mutedText" numberOfLines={1}>
            {shop}
          </AppText>
        ) : null}
        <View style={styles.priceLine}>
          {price ? (
            <AppText variant="chip" style={styles.price}>
              {price}
            </AppText>
          ) : null}
          {quantity > 1 && (
            <AppText variant="chip" color="mutedText">
              × {quantity}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 12, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  image: { width: 68, height: 68 },
  text: { gap: 1 },
  rowText: { flex: 1 },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  price: { maxWidth: '100%' },
});
