import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

interface ButtonRowProps {
  /** Sizes each button by its label instead of giving all the same width. */
  isProportional?: boolean;
}

/** Lays buttons side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ isProportional, children }: PropsWithChildren<ButtonRowProps>) {
  const buttons = Children.toArray(children).filter(isValidElement);
  // Just under an equal share, so that rounding cannot cause a wrap.
  const minWidth = isProportional ? undefined : (`${99.9 / buttons.length}%` as const);
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.key} style={[styles.cell, { minWidth }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

// The cells' padding forms the gaps, so that it counts towards their percentage widths.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: spacing.xs },
});
