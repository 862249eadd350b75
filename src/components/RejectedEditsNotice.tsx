import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRejectedEdits } from '../libs/hooks/useRejectedEdits';
import { GUTTER } from '../libs/layout';
import { truncateText } from '../libs/utils/text.utils';
import type { RejectedEdit } from '../types/edit';
import BottomSheet from './BottomSheet';
import Button from './Button';
import Notice from './Notice';

/** The notice does not scroll, so a longer name could push its button off the screen. */
const MAX_NAME_LENGTH = 30;

function shortenName(name: string): string {
  const prefix = truncateText(name, MAX_NAME_LENGTH);
  return prefix === name ? name : `${prefix.trimEnd()}…`;
}

function formatRejection(edit: RejectedEdit, t: TFunction): string {
  const reason = t(`rejectedEdits.reasons.${edit.code}`, {
    count: edit.reservedUnits ?? undefined,
    defaultValue: t('rejectedEdits.reasons.unknown'),
  });
  return edit.itemName
    ? t('rejectedEdits.item', { name: shortenName(edit.itemName), reason })
    : reason;
}

/** Reports the queued edits that the server rejected, until the user dismisses them. */
export default function RejectedEditsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { rejectedEdits, dismissAll } = useRejectedEdits();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (rejectedEdits.length === 0) {
    return null;
  }
  if (rejectedEdits.length === 1) {
    return (
      <Notice
        tone="danger"
        message={formatRejection(rejectedEdits[0], t)}
        action={{ label: t('common.ok'), onPress: dismissAll }}
        style={styles.notice}
      />
    );
  }
  const summary = t('rejectedEdits.summary', { count: rejectedEdits.length });
  return (
    <>
      <Notice
        tone="danger"
        message={summary}
        action={{
          label: t('rejectedEdits.show'),
          onPress: () => setIsSheetVisible(true),
        }}
        style={styles.notice}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={summary}
        onClose={() => setIsSheetVisible(false)}
        onClosed={dismissAll}
        footer={
          <Button
            label={t('common.ok')}
            onPress={() => setIsSheetVisible(false)}
          />
        }
      >
        {rejectedEdits.map(edit => (
          <Notice
            key={edit.id}
            tone="neutral"
            icon="alert-circle-outline"
            message={formatRejection(edit, t)}
          />
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginBottom: 10 },
});
