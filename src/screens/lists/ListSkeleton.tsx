import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../theme';

export function ListSkeleton() {
  const card = (
    <Card style={styles.card}>
      <SkeletonBlock height={124} />
      <SkeletonBlock width="80%" height={14} />
      <SkeletonBlock width="40%" height={14} />
    </Card>
  );
  const cardRow = (
    <View style={styles.row}>
      {card}
      {card}
    </View>
  );
  return (
    <Skeleton>
      <SkeletonBlock width="35%" height={12} />
      <SkeletonBlock width="60%" height={30} />
      <SkeletonBlock width="45%" height={22} />
      <SkeletonBlock height={64} />
      {cardRow}
      {cardRow}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, gap: spacing.md, padding: spacing.sm, paddingBottom: spacing.lg },
});
