import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ClearButton from '../../components/ClearButton';
import TextField from '../../components/TextField';
import { GUTTER } from '../../libs/layout';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export default function SearchField({
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('ideas.search')}
      isLabelHidden
      placeholder={t('ideas.search')}
      icon="search"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <ClearButton
            label={t('ideas.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: GUTTER },
});
