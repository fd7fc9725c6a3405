import { useTranslation } from 'react-i18next';
import type { Item } from '../../api/types';
import { Badge } from '../../components/Badge';
import type { Tone } from '../../theme';
import { getRemainingQty } from '../../utils/items';

interface ItemBadgesProps {
  item: Item;
  isHost: boolean;
  tone: Tone;
}

function StatusBadge({ item, isHost, tone }: ItemBadgesProps) {
  const { t } = useTranslation();
  if (item.isArchived) {
    return (
      <Badge
        tone={tone}
        icon="archive-outline"
        label={t(isHost ? 'item.archived' : 'item.noLongerNeeded')}
      />
    );
  }
  if (isHost) {
    return item.quantity > 1 && <Badge tone={tone} label={`× ${item.quantity}`} />;
  }
  if (item.isTaken) {
    return (
      item.reservations.length === 0 && (
        <Badge tone={tone} icon="lock-outline" label={t('item.taken')} />
      )
    );
  }
  const remainingText = t('item.remaining', {
    remaining: getRemainingQty(item),
    quantity: item.quantity,
  });
  return item.quantity > 1 && <Badge tone={tone} label={remainingText} />;
}

export function ItemBadges(props: ItemBadgesProps) {
  const { t } = useTranslation();
  return (
    <>
      {props.item.isTopWish && <Badge tone="solid" icon="heart" label={t('item.topWish')} />}
      <StatusBadge {...props} />
    </>
  );
}

/** Names the guests who reserved `item`. Hosts receive them only after the reveal. */
export function ReservedByBadge({ item }: { item: Item }) {
  const { t } = useTranslation();
  const [first] = item.reservations;
  if (!first) {
    return <Badge label={t('item.unreserved')} />;
  }
  const otherCount = new Set(item.reservations.map(({ guestId, id }) => guestId ?? id)).size - 1;
  const name = `${first.guestName ?? t('item.aGuest')}${otherCount > 0 ? ` +${otherCount}` : ''}`;
  return <Badge tone="success" icon="gift-outline" label={t('item.reservedBy', { name })} />;
}
