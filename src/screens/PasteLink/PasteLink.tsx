import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ClearButton from '../../components/ClearButton';
import DuplicateNotice from '../../components/DuplicateNotice';
import FormTextField from '../../components/FormTextField';
import InfoCard from '../../components/InfoCard';
import Screen from '../../components/Screen';
import { useAppForeground } from '../../libs/hooks/useAppForeground';
import { useDevice } from '../../libs/hooks/useDevice';
import { linkFormSchema } from '../../libs/utils/form.utils';
import { extractUrl } from '../../libs/utils/url.utils';
import { ignoreError } from '../../services/error.service';
import type { ScreenProps } from '../../types/navigation';

export default function PasteLink({
  navigation,
  route,
}: ScreenProps<'PasteLink'>): ReactElement {
  const { listId } = route.params;
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const isForeground = useAppForeground();
  const { control, getValues, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { url: '' },
  });
  const linkText = useWatch({ control, name: 'url' });

  // Runs again on return from the browser, where the user may have copied a link.
  useEffect(() => {
    async function prefillFromClipboard(): Promise<void> {
      const url = extractUrl(await clipboard.readText());
      if (url === null) {
        setFocus('url');
      } else if (getValues('url') === '') {
        reset({ url }, { keepFieldsRef: true });
      }
    }
    if (isForeground) {
      prefillFromClipboard().catch(ignoreError);
    }
  }, [isForeground, clipboard, getValues, reset, setFocus]);

  function clearLink(): void {
    setFocus('url');
    reset({ url: '' }, { keepFieldsRef: true });
  }

  const submitLink = handleSubmit(({ url }) =>
    navigation.replace('ItemForm', { listId, draft: { url, source: 'link' } }),
  );

  return (
    <Screen
      title={t('addItem.link.title')}
      footer={<Button label={t('pasteLink.submit')} onPress={submitLink} />}
    >
      <FormTextField
        control={control}
        name="url"
        label={t('itemForm.link')}
        hint={t('pasteLink.hint')}
        placeholder="https://"
        icon="link"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitLink()}
        trailing={
          linkText !== '' && (
            <ClearButton label={t('pasteLink.clear')} onPress={clearLink} />
          )
        }
      />
      <DuplicateNotice listId={listId} linkText={linkText} />
      <InfoCard
        icon="share-outline"
        title={t('pasteLink.tipTitle')}
        message={t('pasteLink.tipMessage')}
      />
    </Screen>
  );
}
