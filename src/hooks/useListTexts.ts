import { useTranslation } from 'react-i18next';
import type { ListSummary } from '../api/types';
import { countDaysUntil, getNextDay } from '../utils/dates';
import { useFormatters } from './useFormatters';

type ListFacts = Pick<ListSummary, 'eventDate' | 'timeZone' | 'isRevealed' | 'ownerName' | 'role'>;

/** The phrases about a list's date and reveal that several screens share. */
export function useListTexts() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function getDateText({ eventDate }: Pick<ListFacts, 'eventDate'>, style?: 'long') {
    return eventDate ? formatDate(eventDate, style) : t('lists.noDate');
  }

  /** The countdown, or "Revealed" for hosts. Undefined for an undated, unrevealed list. */
  function getStatusText(list: ListFacts) {
    if (list.isRevealed && list.role !== 'guest') {
      return t('lists.revealed');
    }
    if (!list.eventDate) {
      return undefined;
    }
    const count = countDaysUntil(list.eventDate, list.timeZone);
    if (count === 0) {
      return t('lists.today');
    }
    return count > 0 ? t('lists.daysAhead', { count }) : t('lists.daysAgo', { count: -count });
  }

  /** Tells a guest when the hosts see their name. */
  function getGuestRevealText({ eventDate, isRevealed, ownerName }: ListFacts) {
    if (isRevealed) {
      return t('reveal.guestRevealed', { ownerName });
    }
    return eventDate
      ? t('reveal.guestDated', { ownerName, date: formatDate(getNextDay(eventDate)) })
      : t('reveal.guestUndated', { ownerName });
  }

  return { getDateText, getStatusText, getGuestRevealText };
}
