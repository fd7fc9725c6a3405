import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Item } from '../../api/types';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { createFormValues } from './itemFields';
import { useLinkDetection } from './useLinkDetection';
import { usePhotoUpload } from './usePhotoUpload';

/** The state of the item form, for a new item when `item` is absent. */
export function useItemForm(item?: Item) {
  const formatters = useFormatters();
  const [defaultValues] = useState(() => createFormValues(item ?? {}, formatters));
  const form = useForm({ defaultValues });
  const detection = useLinkDetection(form, defaultValues.sourceUrl);
  const setImageUrl = (imageUrl: string) =>
    form.setValue('imageUrl', imageUrl, { shouldDirty: true });
  const upload = usePhotoUpload(setImageUrl);
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  return { form, detection, upload, setImageUrl, disableGuard };
}

export type ItemFormState = ReturnType<typeof useItemForm>;
