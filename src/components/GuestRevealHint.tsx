import { useTranslation } from 'react-i18next';
import type { ListDetail } from '../api/types';
import { useFormatters } from '../hooks/useFormatters';
import { getNextDay } from '../utils/dates';
import { Hint } from './Hint';

/** Tells a guest when the hosts see their name. */
export function GuestRevealHint({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { eventDate, isRevealed, ownerName } = list;
  if (isRevealed) {
    return <Hint icon="eye-outline" text={t('reveal.guestRevealed', { ownerName })} />;
  }
  const text = eventDate
    ? t('reveal.guestDated', { ownerName, date: formatDate(getNextDay(eventDate)) })
    : t('reveal.guestUndated', { ownerName });
  return <Hint icon="eye-off-outline" text={text} />;
}
