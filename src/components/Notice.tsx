import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../libs/colors';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { useColors } from '../libs/hooks/useColors';
import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import { RADIUS, TOUCH_TARGET } from '../libs/layout';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type NoticeTone = 'neutral' | 'accent' | 'danger';

const TONE_COLORS: Record<
  NoticeTone,
  { background: ColorName; text: ColorName }
> = {
  neutral: { background: 'surface', text: 'mutedText' },
  accent: { background: 'accentTint', text: 'accentText' },
  danger: { background: 'dangerTint', text: 'danger' },
};

interface NoticeProps {
  message: string;
  /** `accent` and `danger` are announced when they appear. */
  tone?: NoticeTone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message that stays for as long as its cause does. */
export default function Notice({
  message,
  tone = 'accent',
  icon = tone === 'danger'
    ? 'alert-circle-outline'
    : 'information-circle-outline',
  action,
  style,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, text } = TONE_COLORS[tone];
  useAnnouncement(tone === 'neutral' ? undefined : message);
  return (
    <View
      style={[
        styles.notice,
        !isLargeText && styles.row,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {!isLargeText && <Icon name={icon} size={18} color={text} />}
      <AppText
        role={tone === 'danger' ? 'alert' : undefined}
        variant="chip"
        color={text}
        style={[styles.message, !isLargeText && styles.rowMessage]}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, !isLargeText && styles.rowAction]}
        >
          <AppText variant="detailStrong" isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, borderRadius: RADIUS },
  message: { paddingVertical: 9 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rowMessage: { flex: 1 },
  rowAction: { minWidth: TOUCH_TARGET, maxWidth: '35%' },
});
