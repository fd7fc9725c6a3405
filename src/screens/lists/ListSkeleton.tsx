import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonShape } from '../../components/Skeleton';
import { spacing } from '../../theme';

export function ListSkeleton() {
  const card = (
    <Card style={styles.card}>
      <SkeletonShape height={124} />
      <SkeletonShape width="80%" height={14} />
      <SkeletonShape width="40%" height={14} />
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
      <SkeletonShape width="35%" height={12} />
      <SkeletonShape width="60%" height={30} />
      <SkeletonShape width="45%" height={22} />
      <SkeletonShape height={64} />
      {cardRow}
      {cardRow}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, gap: spacing.md, padding: spacing.sm, paddingBottom: spacing.lg },
});
