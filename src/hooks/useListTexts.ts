import { useTranslation } from 'react-i18next';
import type { ListSummary } from '../api/types';
import { countDaysUntil } from '../utils/dates';
import { useFormatters } from './useFormatters';

type ListFacts = Pick<ListSummary, 'eventDate' | 'timeZone' | 'isRevealed' | 'role'>;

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

  return { getDateText, getStatusText };
}
