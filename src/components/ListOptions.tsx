import { useTranslation } from 'react-i18next';
import type { ListSummary } from '../api/types';
import { useListTexts } from '../hooks/useListTexts';
import { ArtTile } from './Art';
import { RowGroup } from './Card';
import { Row } from './Row';

interface ListOptionsProps {
  lists: ListSummary[];
  /** The list whose choice is being processed. */
  pendingListId?: string;
  onSelect(list: ListSummary): void;
}

export function ListOptions({ lists, pendingListId, onSelect }: ListOptionsProps) {
  const { t } = useTranslation();
  const { getDateText } = useListTexts();
  return (
    <RowGroup>
      {lists.map(list => (
        <Row
          key={list.id}
          leading={<ArtTile occasion={list.occasion} size={44} />}
          title={list.name}
          subtitle={`${getDateText(list)} · ${t('lists.wishCount', { count: list.itemCount })}`}
          isPending={list.id === pendingListId}
          onPress={() => onSelect(list)}
        />
      ))}
    </RowGroup>
  );
}
