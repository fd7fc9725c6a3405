import { StyleSheet, View } from 'react-native';
import { RequestError } from '../../components/Hint';
import { spacing } from '../../theme';

/** The error of a row's control, below that row and inside its card. */
export function RowError({ error }: { error: unknown }) {
  return error ? (
    <View style={styles.error}>
      <RequestError error={error} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
