import { StyleSheet } from 'react-native';
import type { ListDetail } from '../../api/types';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { useListTexts } from '../../hooks/useListTexts';
import { spacing } from '../../theme';
import { ListMessage } from './ListMessage';

/** What guests see above the items. */
export function GuestPanel({ list }: { list: ListDetail }) {
  const { getGuestRevealText } = useListTexts();
  return (
    <>
      {list.message ? (
        <Card style={styles.message}>
          <ListMessage message={list.message} />
        </Card>
      ) : null}
      <Hint
        icon={list.isRevealed ? 'eye-outline' : 'eye-off-outline'}
        text={getGuestRevealText(list)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
