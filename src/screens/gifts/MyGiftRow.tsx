import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateReservationMutation } from '../../api/reservationsApi';
import type { MyReservation } from '../../api/types';
import { CheckButton } from '../../components/CheckButton';
import { RequestError } from '../../components/Hint';
import { IconButton } from '../../components/IconButton';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../theme';
import { openUrl } from '../../utils/openUrl';
import { GiftRow } from './GiftRow';

export function MyGiftRow({ reservation }: { reservation: MyReservation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isCompact = useIsCompact();
  const [updateReservation, update] = useUpdateReservationMutation();
  const { id, item, list, qty, isBought } = reservation;
  const { sourceUrl } = item;

  const controls = (
    <>
      {/* On a narrow screen the title needs the space, and the item screen has the link. */}
      {sourceUrl && !isCompact ? (
        <IconButton
          icon="open-in-new"
          iconSize={20}
          color="textSecondary"
          label={`${t('item.openInShop')}: ${item.title}`}
          onPress={() => openUrl(sourceUrl)}
        />
      ) : null}
      <CheckButton
        label={t('gifts.bought')}
        accessibilityLabel={`${t('gifts.bought')}: ${item.title}`}
        isChecked={isBought}
        isDisabled={isOffline}
        isPending={update.isLoading}
        onChange={isChecked =>
          updateReservation({ reservationId: id, data: { isBought: isChecked } })
        }
      />
    </>
  );

  return (
    <View>
      <GiftRow list={list} item={item} qty={qty} trailing={controls} />
      {update.error ? (
        <View style={styles.error}>
          <RequestError error={update.error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
