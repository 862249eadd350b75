import { useState, type ReactElement } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import OccasionPicker from '../../components/OccasionPicker';
import OptionSheet from '../../components/OptionSheet';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import { getLanguageName, LANGUAGE_OPTIONS } from '../../libs/i18n';
import { getDefaultTheme } from '../../libs/themes';
import type { ListFormInput } from '../../libs/utils/form.utils';
import type { GiftList, Occasion } from '../../types/generated';
import BankSheet, { BANK_FIELDS } from './BankSheet';
import DateRow from './DateRow';
import ManagementRows from './ManagementRows';
import PasswordSheet from './PasswordSheet';
import ThemePicker from './ThemePicker';
import { useListForm } from './useListForm';

type SheetName = 'guestLocale' | 'password' | 'bank';

const AS_USER_EDIT = { shouldDirty: true };

export default function ListForm({
  list,
}: {
  list: GiftList | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { form, saveList, isSaving, saveError, allowLeaving } =
    useListForm(list);
  const { control, setValue } = form;
  const [occasion, theme, eventDate, guestLocale, isPasswordEnabled, account] =
    useWatch({
      control,
      name: [
        'occasion',
        'theme',
        'eventDate',
        'guestLocale',
        'isPasswordEnabled',
        'bankAccount',
      ],
    });
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  function openSheet(name: SheetName): void {
    Keyboard.dismiss();
    setVisibleSheet(name);
  }

  /** The occasion suggests its theme, unless the user has chosen another. */
  function changeOccasion(newOccasion: Occasion): void {
    setValue('occasion', newOccasion, AS_USER_EDIT);
    if (theme === getDefaultTheme(occasion)) {
      setValue('theme', getDefaultTheme(newOccasion), AS_USER_EDIT);
    }
  }

  /** The form focuses an invalid field of the screen by itself, but not one in a closed sheet. */
  function openInvalidSheet(errors: FieldErrors<ListFormInput>): void {
    if (errors.title || errors.greeting) {
      return;
    }
    if (errors.password) {
      openSheet('password');
    } else if (BANK_FIELDS.some(name => errors[name])) {
      openSheet('bank');
    }
  }

  return (
    <Screen
      title={t(list ? 'listSettings.title' : 'myLists.newList')}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button
            label={t(list ? 'common.save' : 'listSettings.create')}
            isLoading={isSaving}
            onPress={form.handleSubmit(saveList, openInvalidSheet)}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('listSettings.listTitle')}
        placeholder={t(`listSettings.titlePlaceholder.${occasion}`)}
        enterKeyHint="done"
      />
      <OccasionPicker value={occasion} onChange={changeOccasion} />
      <ThemePicker
        value={theme}
        onChange={value => setValue('theme', value, AS_USER_EDIT)}
      />
      <SettingsGroup>
        <DateRow
          date={eventDate}
          onChange={date => setValue('eventDate', date, AS_USER_EDIT)}
        />
        <SettingsRow
          icon="language-outline"
          label={t('listSettings.guestLocale')}
          value={getLanguageName(guestLocale)}
          onPress={() => openSheet('guestLocale')}
        />
        <SettingsRow
          icon="lock-closed-outline"
          label={t('listSettings.password')}
          value={t(
            isPasswordEnabled
              ? 'listSettings.passwordOn'
              : 'listSettings.passwordOff',
          )}
          onPress={() => openSheet('password')}
        />
        <SettingsRow
          icon="wallet-outline"
          label={t('listSettings.bank')}
          value={t(
            account.trim() ? 'listSettings.bankAdded' : 'listSettings.bankNone',
          )}
          onPress={() => openSheet('bank')}
        />
      </SettingsGroup>
      <FormTextField
        control={control}
        name="greeting"
        label={t('listSettings.greeting')}
        placeholder={t('listSettings.greetingPlaceholder')}
        multiline
      />
      {list && <ManagementRows list={list} allowLeaving={allowLeaving} />}

      <OptionSheet
        isVisible={visibleSheet === 'guestLocale'}
        title={t('listSettings.guestLocale')}
        options={LANGUAGE_OPTIONS}
        selectedValue={guestLocale}
        onSelect={value => setValue('guestLocale', value, AS_USER_EDIT)}
        onClose={closeSheet}
      >
        <AppText variant="detail" color="mutedText">
          {t('listSettings.guestLocaleHint')}
        </AppText>
      </OptionSheet>
      <PasswordSheet
        form={form}
        isVisible={visibleSheet === 'password'}
        onClose={closeSheet}
      />
      <BankSheet
        form={form}
        isVisible={visibleSheet === 'bank'}
        onClose={closeSheet}
      />
    </Screen>
  );
}
