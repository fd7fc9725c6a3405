import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

export function ListSkeleton() {
  const cardRow = (
    <View style={styles.row}>
      <SkeletonBlock width="48.4%" height={214} />
      <SkeletonBlock width="48.4%" height={214} />
    </View>
  );
  return (
    <Skeleton>
      <SkeletonBlock height={116} />
      <SkeletonBlock height={58} />
      {cardRow}
      {cardRow}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
