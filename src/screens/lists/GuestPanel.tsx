import { StyleSheet } from 'react-native';
import type { ListDetail } from '../../api/types';
import { Card } from '../../components/Card';
import { GuestRevealHint } from '../../components/GuestRevealHint';
import { spacing } from '../../theme';
import { ListMessage } from './ListMessage';

/** What guests see above the items. */
export function GuestPanel({ list }: { list: ListDetail }) {
  return (
    <>
      {list.message ? (
        <Card style={styles.message}>
          <ListMessage message={list.message} />
        </Card>
      ) : null}
      <GuestRevealHint list={list} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
