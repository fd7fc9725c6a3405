import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { OptionList } from '../../components/OptionList';
import { useSheet } from '../../components/SheetProvider';
import { Touchable } from '../../components/Touchable';
import { radius, size, spacing, useStyles, type Colors } from '../../theme';
import type { ItemOrder } from '../../utils/items';
import type { ItemSelection } from './useItemSelection';

const ORDERS: ItemOrder[] = ['position', 'priceAscending', 'priceDescending'];

export function FilterBar({ selection }: { selection: ItemSelection }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const sheet = useSheet();

  function openOrderOptions() {
    const options = ORDERS.map(value => ({ value, label: t(`list.orders.${value}`) }));
    sheet.open(
      <OptionList<ItemOrder>
        title={t('list.sort')}
        options={options}
        value={selection.order}
        onChange={selection.setOrder}
      />,
    );
  }

  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label={t('list.filter')} style={styles.chips}>
        {selection.filters.map(({ filter, itemCount }) => {
          const isSelected = filter === selection.filter;
          return (
            <Touchable
              key={filter}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selection.setFilter(filter)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText variant="badge" color={isSelected ? 'background' : 'textPrimary'}>
                  {`${t(`list.filters.${filter}`)} ${itemCount}`}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <IconButton
        icon="sort"
        iconSize={22}
        color={selection.order === 'position' ? 'textSecondary' : 'accent'}
        label={t('list.sort')}
        onPress={openOrderOptions}
      />
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      marginVertical: -spacing.xs,
      marginRight: -spacing.sm,
    },
    chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
    target: {
      minHeight: size.minTouchTarget,
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
    chip: {
      paddingHorizontal: 14,
      paddingVertical: 9,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  });
