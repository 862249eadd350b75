import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import FormTextField from '../../components/FormTextField';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Stepper from '../../components/Stepper';
import SwitchRow from '../../components/SwitchRow';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { CONTROL_HEIGHT } from '../../libs/layout';
import { itemFormSchema, LIMITS } from '../../libs/utils/form.utils';
import {
  formatAmount,
  formatPrice,
  parsePrice,
} from '../../libs/utils/price.utils';
import type { ItemDraft } from '../../types/list';
import ImageField from './ImageField';
import type { ItemFormState } from './useItemForm';

/** With large text, the price and the quantity each get a row. */
const MIN_COLUMN_WIDTH = 130;
/** A longer name, as shops' pages often give, gets more lines so that all of it can be read. */
const NAME_LINE_LENGTH = 30;

interface ItemFieldsProps {
  itemForm: ItemFormState;
  /** The item or draft that the form started from. */
  item: Partial<ItemDraft>;
  isNameFocused?: boolean;
}

export default function ItemFields({
  itemForm: { form, photo },
  item,
  isNameFocused = false,
}: ItemFieldsProps): ReactElement {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };
  const { control, setFocus, setValue } = form;
  const { field: quantity } = useController({ control, name: 'quantity' });
  const { field: favourite } = useController({ control, name: 'favourite' });
  const [imageKey, priceText, linkText] = useWatch({
    control,
    name: ['imageKey', 'priceIsk', 'url'],
  });
  const nameLineCount = Math.ceil((item.name?.length || 1) / NAME_LINE_LENGTH);
  const price = parsePrice(priceText);
  const url = itemFormSchema.shape.url.safeParse(linkText).data;
  const estimateHint =
    item.isPriceEstimated && price !== null && price === item.priceIsk
      ? t('itemForm.estimateHint', { price: formatPrice(price) })
      : undefined;

  function formatPriceText(): void {
    if (price !== null) {
      setValue('priceIsk', formatAmount(price), { shouldDirty: true });
    }
  }

  return (
    <>
      <ImageField imageKey={imageKey} photo={photo} />
      <FormTextField
        control={control}
        name="name"
        label={t('itemForm.name')}
        placeholder={t('itemForm.namePlaceholder')}
        multiline={nameLineCount > 1}
        numberOfLines={nameLineCount}
        inputStyle={nameLineCount > 1 && styles.longName}
        autoFocus={isNameFocused}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('priceIsk')}
      />
      <Field hint={estimateHint}>
        <View style={styles.row}>
          <FormTextField
            control={control}
            name="priceIsk"
            label={t('itemForm.price')}
            suffix="kr."
            inputMode="numeric"
            autoComplete="off"
            onBlur={formatPriceText}
            style={columnStyle}
          />
          <Stepper
            label={t('itemForm.quantity')}
            value={quantity.value}
            min={1}
            max={LIMITS.quantityMax}
            onChange={quantity.onChange}
            style={columnStyle}
          />
        </View>
      </Field>
      <SwitchRow
        icon="star"
        label={t('common.mostWanted')}
        value={favourite.value}
        onChange={favourite.onChange}
      />
      <FormTextField
        control={control}
        name="shop"
        label={t('itemForm.shop')}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('url')}
      />
      <FormTextField
        control={control}
        name="url"
        label={t('itemForm.link')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('note')}
        trailing={
          url ? (
            <IconButton
              icon="open-outline"
              size={20}
              label={t('listEditor.openLink')}
              onPress={() => Linking.openURL(url).catch(showErrorToast)}
            />
          ) : null
        }
      />
      <FormTextField
        control={control}
        name="note"
        label={t('itemForm.note')}
        placeholder={t('itemForm.notePlaceholder')}
        multiline
      />
      {item.barcode ? (
        <View style={styles.barcode}>
          <Icon name="barcode-outline" size={18} color="mutedText" />
          <AppText
            selectable
            variant="caption"
            color="mutedText"
            style={styles.barcodeText}
          >
            {t('itemForm.barcode', { barcode: item.barcode })}
          </AppText>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  longName: { minHeight: CONTROL_HEIGHT },
  barcode: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  barcodeText: { flex: 1 },
});
