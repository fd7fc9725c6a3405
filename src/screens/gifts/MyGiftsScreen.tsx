import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { MyReservation } from '../../api/types';
import { RowGroup } from '../../components/Card';
import { GoHomeButton } from '../../components/GoHomeButton';
import { Header } from '../../components/Header';
import { Hint } from '../../components/Hint';
import { LoadState, RefreshErrorBanner } from '../../components/LoadState';
import { NoticeBanners } from '../../components/NoticeBanners';
import { Screen, useContentStyle } from '../../components/Screen';
import { Section } from '../../components/Section';
import { RowsSkeleton } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusView';
import { useFormatters } from '../../hooks/useFormatters';
import { useListTexts } from '../../hooks/useListTexts';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useMyReservations, type Resource } from '../../hooks/useResources';
import { size } from '../../theme';
import { groupBy } from '../../utils/groupBy';
import { MyGiftRow } from './MyGiftRow';
import { SummaryCard } from './SummaryCard';
import { getTotals } from './totals';

function TotalsCard({ reservations }: { reservations: MyReservation[] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const totals = getTotals(reservations).map(({ amount, currency }) =>
    formatPrice(amount, currency),
  );
  const unpricedCount = reservations.filter(({ item }) => !item.priceAmount).length;
  const boughtCount = reservations.filter(({ isBought }) => isBought).length;
  const captions = [
    t('gifts.progress', { boughtCount, giftCount: reservations.length }),
    unpricedCount > 0 && t('gifts.unpriced', { count: unpricedCount }),
  ];
  return (
    <SummaryCard
      occasion="myself"
      overline={t('gifts.total')}
      headline={totals.join('\n') || t('givers.giftCount', { count: reservations.length })}
      caption={captions.filter(Boolean).join(' · ')}
    />
  );
}

function MyGifts({
  reservations,
  resource,
}: {
  reservations: MyReservation[];
  resource: Resource<unknown>;
}) {
  const { t } = useTranslation();
  const { getDateText } = useListTexts();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(resource.refetch);
  const hasReservations = reservations.length > 0;

  return (
    <FlatList
      data={groupBy(reservations, ({ list }) => list.id)}
      keyExtractor={([{ list }]) => list.id}
      renderItem={({ item: group }) => (
        <Section title={`${group[0].list.name} · ${getDateText(group[0].list)}`}>
          <RowGroup>
            {group.map(reservation => (
              <MyGiftRow key={reservation.id} reservation={reservation} />
            ))}
          </RowGroup>
        </Section>
      )}
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, styles.content]}
      ListHeaderComponentStyle={{ gap: contentStyle.gap }}
      ListHeaderComponent={
        <>
          <RefreshErrorBanner resource={resource} />
          <NoticeBanners />
          {hasReservations && <TotalsCard reservations={reservations} />}
        </>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <StatusMessage
            occasion="myself"
            title={t('gifts.emptyTitle')}
            message={t('gifts.emptyMessage')}
          >
            <GoHomeButton />
          </StatusMessage>
        </View>
      }
      ListFooterComponent={
        hasReservations ? <Hint icon="eye-off-outline" text={t('gifts.privacy')} /> : undefined
      }
    />
  );
}

export function MyGiftsScreen() {
  const { t } = useTranslation();
  const resource = useMyReservations();
  return (
    <Screen header={<Header title={t('gifts.title')} />} fetchedAt={resource.fetchedAt}>
      {resource.data ? (
        <MyGifts reservations={resource.data} resource={resource} />
      ) : (
        <LoadState resource={resource} skeleton={<RowsSkeleton hasSummaryCard />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  empty: { flexGrow: 1, justifyContent: 'center', paddingBottom: size.header },
});
