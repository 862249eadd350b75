import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../libs/hooks/useAction';
import { useDiscardPrompt } from '../../libs/hooks/useDiscardPrompt';
import { useListActions } from '../../libs/hooks/useListActions';
import { useLocale } from '../../libs/hooks/useLocale';
import { useToast } from '../../libs/hooks/useToast';
import {
  listFormSchema,
  toListFormInput,
  type ListFormInput,
  type ListFormOutput,
} from '../../libs/utils/form.utils';
import { createId } from '../../libs/utils/id.utils';
import {
  isEmptyObject,
  pickChangedFields,
} from '../../libs/utils/object.utils';
import type { AppError } from '../../services/error.service';
import type { GiftList } from '../../types/generated';

export type ListFormMethods = UseFormReturn<
  ListFormInput,
  unknown,
  ListFormOutput
>;

interface ListFormState {
  form: ListFormMethods;
  saveList(values: ListFormOutput): Promise<unknown>;
  isSaving: boolean;
  saveError: AppError | null;
  allowLeaving(): void;
}

/** Edits `list`, or creates a list when it is undefined. Saving leaves the screen. */
export function useListForm(list: GiftList | undefined): ListFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useLocale();
  const { createList, updateList } = useListActions();
  const showToast = useToast();
  const [initialList] = useState(list);
  // A retry after a lost response repeats the id, so it creates no second list.
  const [newListId] = useState(createId);
  const form = useForm<ListFormInput, unknown, ListFormOutput>({
    resolver: zodResolver(listFormSchema),
    defaultValues: toListFormInput(initialList ?? { guestLocale: locale }),
  });
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);

  async function saveNewList(values: ListFormOutput): Promise<void> {
    const { id } = await createList({ ...values, id: newListId });
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('ListEditor', { listId: id }));
    }
  }

  /** Sends only what this form changed, which keeps a co-manager's concurrent changes. */
  async function saveChanges(
    original: GiftList,
    values: ListFormOutput,
  ): Promise<void> {
    const patch = pickChangedFields(original, values);
    if (!isEmptyObject(patch)) {
      await updateList(original.id, patch);
      showToast({ message: t('listSettings.saved') });
    }
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const saving = useAction((values: ListFormOutput) =>
    initialList ? saveChanges(initialList, values) : saveNewList(values),
  );

  return {
    form,
    saveList: saving.run,
    isSaving: saving.isRunning,
    saveError: saving.error,
    allowLeaving,
  };
}
