import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '../libs/hooks/useList';
import { isSameBarcode } from '../libs/utils/barcode.utils';
import { extractUrl, isSameLink } from '../libs/utils/url.utils';
import Notice from './Notice';

interface DuplicateNoticeProps {
  listId: string;
  /** A link as the user typed it. */
  linkText: string;
  barcode?: string | null;
}

/** Names the item on the list that has the same link or barcode, and offers to open it. */
export default function DuplicateNotice({
  listId,
  linkText,
  barcode,
}: DuplicateNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The items at mount: the item that this screen adds is no duplicate of itself.
  const [items] = useState(useList(listId)?.items ?? []);
  const url = extractUrl(linkText);
  const duplicate = items.find(
    item =>
      (url && item.url && isSameLink(url, item.url)) ||
      (barcode && item.barcode && isSameBarcode(barcode, item.barcode)),
  );

  if (!duplicate) {
    return null;
  }
  return (
    <Notice
      icon="copy-outline"
      message={t('itemForm.duplicate', { name: duplicate.name })}
      action={{
        label: t('itemForm.openDuplicate'),
        onPress: () =>
          navigation.dispatch(
            StackActions.replace('ItemForm', { listId, itemId: duplicate.id }),
          ),
      }}
    />
  );
}
