import type { ScreenProps } from '../../navigation/types';
import { GuestItemDetail } from './GuestItemDetail';
import { HostItemDetail } from './HostItemDetail';
import { WithItem } from './WithItem';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  return (
    <WithItem
      {...route.params}
      render={loaded =>
        loaded.list.role === 'guest' ? (
          <GuestItemDetail key={loaded.item.id} {...loaded} />
        ) : (
          <HostItemDetail {...loaded} />
        )
      }
    />
  );
}
