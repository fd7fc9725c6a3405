import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import type { Item, Occasion } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ItemThumbnail } from '../../components/ItemImage';
import { Row } from '../../components/Row';
import { useSheet } from '../../components/SheetProvider';
import { SheetTitle } from '../../components/SheetTitle';
import { spacing } from '../../theme';

const DRAG_DELAY_MS = 150;

interface ReorderRowProps {
  item: Item;
  occasion: Occasion;
  index: number;
  itemCount: number;
  isDisabled: boolean;
  onMove(toIndex: number): void;
}

/** The alternative to dragging. */
function MoveMenu({ item, index, itemCount, onMove }: ReorderRowProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const moves = [
    { icon: 'arrow-collapse-up', title: t('reorder.toTop'), toIndex: 0 },
    { icon: 'arrow-up', title: t('reorder.up'), toIndex: Math.max(0, index - 1) },
    { icon: 'arrow-down', title: t('reorder.down'), toIndex: Math.min(itemCount - 1, index + 1) },
    { icon: 'arrow-collapse-down', title: t('reorder.toBottom'), toIndex: itemCount - 1 },
  ] as const;

  function handleMove(toIndex: number) {
    sheet.close();
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('reorder.position', { position: toIndex + 1, itemCount }),
    );
  }

  return (
    <>
      <SheetTitle title={item.title} />
      <RowGroup>
        {moves.map(({ icon, title, toIndex }) => (
          <Row
            key={icon}
            icon={icon}
            title={title}
            trailingIcon={null}
            isDisabled={toIndex === index}
            onPress={() => handleMove(toIndex)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ReorderRow(props: ReorderRowProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const startDrag = useReorderableDrag();
  const { item, occasion, isDisabled } = props;
  return (
    <Card style={styles.card}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={isDisabled ? undefined : startDrag}
        style={styles.dragArea}
      >
        <Icon name="drag-vertical" color="textTertiary" />
        <ItemThumbnail url={item.thumbnailUrl} occasion={occasion} />
        <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
          {item.title}
        </AppText>
      </Pressable>
      <IconButton
        icon="swap-vertical"
        iconSize={22}
        color="textSecondary"
        label={t('reorder.move', { title: item.title })}
        isDisabled={isDisabled}
        onPress={() => sheet.open(<MoveMenu {...props} />)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
  },
  dragArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  title: { flex: 1, marginLeft: spacing.xs },
});
