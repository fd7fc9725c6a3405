import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useUnfurlLinkMutation } from '../../api/itemsApi';
import type { Schemas } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import type { ItemFormValues } from './itemFields';

export type DetectionState =
  { status: 'idle' | 'pending' | 'detected' | 'empty' } | { status: 'failed'; error: unknown };

type DetectedValues = Pick<ItemFormValues, 'title' | 'imageUrl' | 'price'>;

/** Fills the form from its link, without overwriting anything that the user entered. */
export function useLinkDetection(form: UseFormReturn<ItemFormValues>, storedLink: string) {
  const { formatPriceInput } = useFormatters();
  const [unfurlLink] = useUnfurlLinkMutation();
  const [state, setState] = useState<DetectionState>({ status: 'idle' });
  const requestedLinkRef = useRef(storedLink);
  const detectedValuesRef = useRef<DetectedValues>({ title: '', imageUrl: '', price: '' });

  /** Sets a field that is empty or still holds the previous link's value. Returns whether it did. */
  function fillField(name: keyof DetectedValues, value: string): boolean {
    const isUntouched = ['', detectedValuesRef.current[name]].includes(form.getValues(name));
    if (isUntouched) {
      detectedValuesRef.current[name] = value;
      form.setValue(name, value, { shouldDirty: true, shouldValidate: value !== '' });
    }
    return isUntouched;
  }

  function fillForm(link: string, details: Schemas['LinkDetails']) {
    if (form.getValues('sourceUrl').trim() === link) {
      requestedLinkRef.current = details.sourceUrl;
      form.setValue('sourceUrl', details.sourceUrl, { shouldDirty: true });
    }
    fillField('title', details.title);
    fillField('imageUrl', details.imageUrl);
    if (fillField('price', formatPriceInput(details.priceAmount)) && details.currency) {
      form.setValue('currency', details.currency, { shouldDirty: true });
    }
  }

  async function runDetection() {
    const link = form.getValues('sourceUrl').trim();
    requestedLinkRef.current = link;
    if (link === '' || !(await form.trigger('sourceUrl'))) {
      setState({ status: 'idle' });
      return;
    }
    setState({ status: 'pending' });
    const { data: details, error } = await unfurlLink({ url: link });
    if (requestedLinkRef.current !== link) {
      return;
    }
    if (details) {
      fillForm(link, details);
      setState({ status: details.title ? 'detected' : 'empty' });
    } else {
      setState({ status: 'failed', error });
    }
  }

  function detectIfChanged() {
    if (form.getValues('sourceUrl').trim() !== requestedLinkRef.current) {
      runDetection();
    }
  }

  return { state, detectIfChanged, retry: runDetection };
}

export type LinkDetection = ReturnType<typeof useLinkDetection>;
