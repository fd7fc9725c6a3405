import { getCurrencies } from 'react-native-localize';
import type { Item } from '../../api/types';
import type { Formatters } from '../../utils/formatters';
import { parsePrice } from '../../utils/priceInput';

/** What the form holds: text as typed. */
export interface ItemFormValues {
  sourceUrl: string;
  imageUrl: string;
  title: string;
  price: string;
  currency: string;
  quantity: number;
  note: string;
  isTopWish: boolean;
  isReservedByMe: boolean;
}

/** What the API stores. */
export interface ItemFields {
  sourceUrl: string | null;
  imageUrl: string | null;
  title: string;
  priceAmount: string | null;
  currency: string | null;
  quantity: number;
  note: string;
  isTopWish: boolean;
}

export function getDeviceCurrency(): string {
  return getCurrencies()[0] ?? 'EUR';
}

export function createFormValues(item: Partial<Item>, formatters: Formatters): ItemFormValues {
  return {
    sourceUrl: item.sourceUrl ?? '',
    imageUrl: item.imageUrl ?? '',
    title: item.title ?? '',
    price: formatters.formatPriceInput(item.priceAmount ?? ''),
    currency: item.currency ?? getDeviceCurrency(),
    quantity: item.quantity ?? 1,
    note: item.note ?? '',
    isTopWish: item.isTopWish ?? false,
    isReservedByMe: false,
  };
}

export function getItemFields(item: Item): ItemFields {
  const {
    title,
    quantity,
    note,
    isTopWish,
    sourceUrl = null,
    imageUrl = null,
    priceAmount = null,
    currency = null,
  } = item;
  return { sourceUrl, imageUrl, title, priceAmount, currency, quantity, note, isTopWish };
}

/** Converts form values that have passed validation. */
export function toItemFields(values: ItemFormValues, formatters: Formatters): ItemFields {
  const price = parsePrice(values.price, formatters.groupSeparator);
  const priceAmount = 'amount' in price ? price.amount : null;
  return {
    sourceUrl: values.sourceUrl.trim() || null,
    imageUrl: values.imageUrl || null,
    title: values.title.trim(),
    priceAmount,
    currency: priceAmount && values.currency,
    quantity: values.quantity,
    note: values.note.trim(),
    isTopWish: values.isTopWish,
  };
}
