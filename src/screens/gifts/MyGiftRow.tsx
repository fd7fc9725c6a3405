import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateReservationMutation } from '../../api/reservationsApi';
import type { MyReservation } from '../../api/types';
import { Button } from '../../components/Button';
import { CheckButton } from '../../components/CheckButton';
import { IconButton } from '../../components/IconButton';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../theme';
import { openUrl } from '../../utils/openUrl';
import { GiftRow } from './GiftRow';
import { RowError } from './RowError';

function ShopButton({ title, url }: { title: string; url: string }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const description = `${t('item.openInShop')}: ${title}`;
  const openShop = () => openUrl(url);

  return isCompact ? (
    <Button
      variant="link"
      isSmall
      icon="open-in-new"
      label={t('item.openInShop')}
      accessibilityLabel={description}
      onPress={openShop}
      style={styles.shopButton}
    />
  ) : (
    <IconButton
      icon="open-in-new"
      iconSize={20}
      color="textSecondary"
      label={description}
      onPress={openShop}
    />
  );
}

/** On a narrow screen the controls go below the title, which needs the full width. */
export function MyGiftRow({ reservation }: { reservation: MyReservation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isCompact = useIsCompact();
  const [updateReservation, update] = useUpdateReservationMutation();
  const { id, item, list, qty, isBought } = reservation;

  const controls = (
    <>
      {item.sourceUrl ? <ShopButton title={item.title} url={item.sourceUrl} /> : null}
      <CheckButton
        label={t('gifts.bought')}
        accessibilityLabel={`${t('gifts.bought')}: ${item.title}`}
        isInline={isCompact}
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
      <GiftRow list={list} item={item} qty={qty} trailing={isCompact ? undefined : controls} />
      {isCompact && <View style={styles.controls}>{controls}</View>}
      <RowError error={update.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -spacing.sm,
    paddingHorizontal: 6,
    paddingBottom: spacing.xs,
  },
  shopButton: { marginRight: 'auto' },
});
