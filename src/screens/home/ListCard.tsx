import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListSummary } from '../../api/types';
import { AppText } from '../../components/AppText';
import { ArtTile } from '../../components/Art';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText, useIsCompact } from '../../hooks/useIsCompact';
import { useListTexts } from '../../hooks/useListTexts';
import { spacing } from '../../theme';

function ListBadge({ list }: { list: ListSummary }) {
  const { t } = useTranslation();
  if (list.role === 'guest') {
    const count = list.myReservationCount;
    return count > 0 && <Badge tone="success" label={t('home.reservedCount', { count })} />;
  }
  if (list.isRevealed) {
    return <Badge tone="accent" label={t('lists.revealed')} />;
  }
  return list.role === 'cohost' && <Badge label={t('roles.cohost')} />;
}

export function ListCard({ list }: { list: ListSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const { getDateText } = useListTexts();
  const details =
    list.role === 'guest'
      ? [t('lists.from', { ownerName: list.ownerName }), getDateText(list)]
      : [getDateText(list), t('lists.wishCount', { count: list.itemCount })];

  return (
    <Touchable onPress={() => navigation.navigate('ListDetail', { listId: list.id })}>
      <Card style={styles.card}>
        {!hasLargeText && <ArtTile occasion={list.occasion} size={64} />}
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {list.name}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {details.join(' · ')}
          </AppText>
          {isCompact && <ListBadge list={list} />}
        </View>
        {!isCompact && <ListBadge list={list} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, alignItems: 'flex-start', gap: 3 },
});
