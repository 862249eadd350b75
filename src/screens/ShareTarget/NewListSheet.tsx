import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import OccasionPicker from '../../components/OccasionPicker';
import { useAction } from '../../libs/hooks/useAction';
import { useListActions } from '../../libs/hooks/useListActions';
import { useLocale } from '../../libs/hooks/useLocale';
import { getDefaultTheme } from '../../libs/themes';
import {
  listFormSchema,
  toListFormInput,
  type ListFormInput,
  type ListFormOutput,
} from '../../libs/utils/form.utils';
import { createId } from '../../libs/utils/id.utils';

interface NewListSheetProps {
  isVisible: boolean;
  /** Called once the sheet is gone. */
  onCreated(listId: string): void;
  onClose(): void;
}

/** Creates a list from a title and an occasion, without leaving the share. */
export default function NewListSheet({
  isVisible,
  onCreated,
  onClose,
}: NewListSheetProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { createList } = useListActions();
  // A retry after a lost response repeats the id, so it creates no second list.
  const pendingListId = useRef<string | null>(null);
  const createdListId = useRef<string | null>(null);
  const { control, handleSubmit, reset } = useForm<
    ListFormInput,
    unknown,
    ListFormOutput
  >({
    resolver: zodResolver(listFormSchema),
    defaultValues: toListFormInput({ guestLocale: locale }),
  });
  const { field: occasion } = useController({ control, name: 'occasion' });

  const creation = useAction(async (values: ListFormOutput) => {
    pendingListId.current ??= createId();
    const list = await createList({
      ...values,
      id: pendingListId.current,
      theme: getDefaultTheme(values.occasion),
    });
    pendingListId.current = null;
    createdListId.current = list.id;
    onClose();
  });
  const submitList = handleSubmit(values => creation.run(values));

  function reportCreatedList(): void {
    const listId = createdListId.current;
    createdListId.current = null;
    if (listId) {
      reset();
      onCreated(listId);
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('myLists.newList')}
      onClose={onClose}
      onClosed={reportCreatedList}
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <Button
            label={t('listSettings.create')}
            isLoading={creation.isRunning}
            onPress={submitList}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('listSettings.listTitle')}
        placeholder={t(`listSettings.titlePlaceholder.${occasion.value}`)}
        hint={t('shareTarget.newListHint')}
        autoFocus
        autoComplete="off"
        enterKeyHint="done"
      />
      <OccasionPicker value={occasion.value} onChange={occasion.onChange} />
    </BottomSheet>
  );
}
