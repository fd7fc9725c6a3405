import { useTranslation } from 'react-i18next';
import type { ListSummary } from '../../api/types';
import { ArtTile } from '../../components/Art';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListOptions } from '../../components/ListOptions';
import { Row } from '../../components/Row';
import { useSheet } from '../../components/SheetProvider';
import { SheetTitle } from '../../components/SheetTitle';
import type { TargetList } from './ItemForm';

interface TargetListRowProps {
  list: TargetList;
  hostedLists: ListSummary[];
  onChange(listId: string): void;
}

/** Says where the new item goes, and lets a host with several lists change that. */
export function TargetListRow({ list, hostedLists, onChange }: TargetListRowProps) {
  const { t } = useTranslation();
  const sheet = useSheet();

  if (list.role === 'guest') {
    return (
      <Banner
        icon="eye-outline"
        title={list.name}
        message={t('itemForm.guestNotice', { ownerName: list.ownerName })}
      />
    );
  }

  function openListOptions() {
    sheet.open(
      <>
        <SheetTitle title={t('itemForm.chooseList')} />
        <ListOptions
          lists={hostedLists}
          onSelect={({ id }) => {
            onChange(id);
            sheet.close();
          }}
        />
      </>,
    );
  }

  const hasChoice = hostedLists.length > 1;
  return (
    <Card>
      <Row
        leading={<ArtTile occasion={list.occasion} size={40} />}
        overline={t('itemForm.addTo')}
        title={list.name}
        trailingIcon={hasChoice ? 'chevron-down' : null}
        onPress={hasChoice ? openListOptions : undefined}
      />
    </Card>
  );
}
