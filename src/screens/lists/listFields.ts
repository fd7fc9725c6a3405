import type { ListDetail, Occasion } from '../../api/types';
import { countDaysUntil } from '../../utils/dates';

export interface ListFields {
  name: string;
  occasion: Occasion;
  mood: string;
  eventDate: string | null;
  message: string;
}

export const EMPTY_LIST_FIELDS: ListFields = {
  name: '',
  occasion: 'birthday',
  mood: '',
  eventDate: null,
  message: '',
};

export function getListFields({
  name,
  occasion,
  mood,
  eventDate,
  message,
}: ListDetail): ListFields {
  return { name, occasion, mood, eventDate: eventDate ?? null, message };
}

export function trimListFields(fields: ListFields): ListFields {
  return {
    ...fields,
    name: fields.name.trim(),
    mood: fields.mood.trim(),
    message: fields.message.trim(),
  };
}

/** Predicts whether the list is revealed once `eventDate` is saved from a device in `timeZone`. */
export function predictIsRevealed(
  current: { eventDate: string | null; isRevealed: boolean },
  eventDate: string | null,
  timeZone: string,
): boolean {
  if (eventDate === current.eventDate) {
    return current.isRevealed;
  }
  return eventDate !== null && countDaysUntil(eventDate, timeZone) < 0;
}
