import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAction } from '../../libs/hooks/useAction';
import { useDiscardPrompt } from '../../libs/hooks/useDiscardPrompt';
import {
  itemFormSchema,
  toItemFormInput,
  type ItemFormInput,
  type ItemFormOutput,
} from '../../libs/utils/form.utils';
import type { AppError } from '../../services/error.service';
import type { ItemDraft } from '../../types/list';
import { useItemPhoto, type ItemPhoto } from './useItemPhoto';

interface ItemFormOptions {
  item: Partial<ItemDraft>;
  photoUri?: string;
  saveItem(values: ItemFormOutput): Promise<void>;
  /** Called once, after `saveItem` has succeeded. */
  leaveForm(): void;
}

export interface ItemFormState {
  form: UseFormReturn<ItemFormInput, unknown, ItemFormOutput>;
  photo: ItemPhoto;
  /** Validates and saves. During a photo upload it saves when the upload has succeeded. */
  submitForm(): void;
  isSaving: boolean;
  saveError: AppError | null;
  allowLeaving(): void;
}

type SavePhase = 'editing' | 'awaitingPhoto' | 'saved';

export function useItemForm({
  item,
  photoUri,
  saveItem,
  leaveForm,
}: ItemFormOptions): ItemFormState {
  const isFocused = useIsFocused();
  const [phase, setPhase] = useState<SavePhase>('editing');
  const form = useForm<ItemFormInput, unknown, ItemFormOutput>({
    resolver: zodResolver(itemFormSchema),
    defaultValues: toItemFormInput(item),
  });
  const photo = useItemPhoto(photoUri, imageKey =>
    form.setValue('imageKey', imageKey, { shouldDirty: true }),
  );
  const hasChanges =
    form.formState.isDirty || photo.isUploading || photo.error !== null;
  const allowLeaving = useDiscardPrompt(hasChanges);

  const saving = useAction(async (values: ItemFormOutput) => {
    await saveItem(values);
    setPhase('saved');
  });
  const submitForm = form.handleSubmit(values =>
    photo.isUploading ? setPhase('awaitingPhoto') : saving.run(values),
  );

  const resumeSaving = useEffectEvent(() => {
    setPhase('editing');
    if (photo.error === null) {
      submitForm();
    }
  });
  useEffect(() => {
    if (phase === 'awaitingPhoto' && !photo.isUploading) {
      resumeSaving();
    }
  }, [phase, photo.isUploading]);

  // An incoming share can cover the form while it saves, so leaving waits for the focus.
  const leaveSavedForm = useEffectEvent(() => {
    allowLeaving();
    leaveForm();
  });
  useEffect(() => {
    if (phase === 'saved' && isFocused) {
      leaveSavedForm();
    }
  }, [phase, isFocused]);

  return {
    form,
    photo,
    submitForm: () => submitForm(),
    isSaving: phase !== 'editing' || saving.isRunning,
    saveError: saving.error,
    allowLeaving,
  };
}
