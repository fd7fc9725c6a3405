import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListSummary, Schemas } from '../../api/types';
import { ItemThumbnail } from '../../components/ItemImage';
import { Row } from '../../components/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useIsCompact';

interface GiftRowProps {
  list: Pick<ListSummary, 'id' | 'occasion'>;
  item: Schemas['ReservedItem'];
  qty: number;
  isHost?: boolean;
  trailing?: ReactNode;
}

export function GiftRow({ list, item, qty, isHost = false, trailing }: GiftRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const hasLargeText = useHasLargeText();
  const price = item.priceAmount && formatPrice(item.priceAmount, item.currency);
  const quantityText = price ? `${qty} × ${price}` : t('item.quantity', { qty });
  const archivedText = t(isHost ? 'item.archived' : 'item.noLongerNeeded');
  const details = [qty > 1 ? quantityText : price, item.isArchived && archivedText];
  return (
    <Row
      leading={!hasLargeText && <ItemThumbnail url={item.thumbnailUrl} occasion={list.occasion} />}
      title={item.title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={trailing}
      onPress={() => navigation.navigate('ItemDetail', { listId: list.id, itemId: item.id })}
    />
  );
}
