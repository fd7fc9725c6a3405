import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetThankedMutation } from '../../api/listsApi';
import type { ListDetail } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { CheckButton } from '../../components/CheckButton';
import { Row } from '../../components/Row';
import { useIsOffline } from '../../hooks/useIsOffline';
import { GiftRow } from './GiftRow';
import type { Giver } from './givers';
import { RowError } from './RowError';

export function GiverCard({ list, giver }: { list: ListDetail; giver: Giver }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [setThanked, request] = useSetThankedMutation();
  const name = giver.name ?? t('givers.anonymous');

  return (
    <RowGroup>
      <View>
        <Row
          leading={<Avatar name={giver.name ?? '?'} />}
          title={name}
          trailing={
            <CheckButton
              label={t('givers.thanked')}
              accessibilityLabel={`${t('givers.thanked')}: ${name}`}
              isChecked={giver.isThanked}
              isDisabled={isOffline}
              isPending={request.isLoading}
              onChange={isThanked =>
                setThanked({
                  listId: list.id,
                  data: { reservationIds: giver.reservationIds, isThanked },
                })
              }
            />
          }
        />
        <RowError error={request.error} />
      </View>
      {giver.gifts.map(({ item, qty }) => (
        <GiftRow key={item.id} list={list} item={item} qty={qty} isHost />
      ))}
    </RowGroup>
  );
}
