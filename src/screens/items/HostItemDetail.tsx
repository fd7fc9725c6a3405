import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useIsOffline } from '../../hooks/useIsOffline';
import { sumQty } from '../../utils/items';
import { getGivers } from '../gifts/givers';
import { ItemDetailLayout } from './ItemDetailLayout';
import type { LoadedItem } from './WithItem';

export function HostItemDetail(props: LoadedItem) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { list, item } = props;
  const givers = getGivers([item]);

  return (
    <ItemDetailLayout
      {...props}
      primaryAction={
        <Button
          icon="pencil-outline"
          label={t('common.edit')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('EditItem', { listId: list.id, itemId: item.id })}
        />
      }
    >
      {item.isArchived && <Hint icon="archive-outline" text={t('item.archivedHint')} />}
      {list.isRevealed && givers.length === 0 && (
        <Hint icon="gift-outline" text={t('item.notReserved')} />
      )}
      {givers.length > 0 && (
        <Section title={t('item.reservedBySection')}>
          <RowGroup>
            {givers.map(({ id, name, gifts }) => (
              <Row
                key={id}
                leading={<Avatar name={name ?? '?'} />}
                title={name ?? t('givers.anonymous')}
                subtitle={
                  item.quantity > 1 ? t('item.quantity', { qty: sumQty(gifts) }) : undefined
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ItemDetailLayout>
  );
}
