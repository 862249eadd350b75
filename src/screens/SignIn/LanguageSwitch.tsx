import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useLocale } from '../../libs/hooks/useLocale';
import { LANGUAGE_OPTIONS } from '../../libs/i18n';
import { TOUCH_TARGET } from '../../libs/layout';

export default function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const { locale, setLocale } = useLocale();
  const showErrorToast = useErrorToast();
  return (
    <View
      role="radiogroup"
      aria-label={t('account.language')}
      style={styles.row}
    >
      {LANGUAGE_OPTIONS.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === locale}
          onPress={() => setLocale(value).catch(showErrorToast)}
          style={styles.option}
        >
          <AppText
            variant={value === locale ? 'label' : 'caption'}
            color={value === locale ? 'text' : 'mutedText'}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  option: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
});
