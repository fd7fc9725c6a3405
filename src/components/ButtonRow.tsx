import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

interface ButtonRowProps {
  /**
   * `equal` widths, or `proportional` to the labels. Both wrap the row when a label does not fit,
   * while `fixed` keeps equal widths and wraps the label. `full` gives each button its own line.
   */
  sizing?: 'equal' | 'proportional' | 'fixed' | 'full';
}

export function ButtonRow({ sizing = 'equal', children }: PropsWithChildren<ButtonRowProps>) {
  const buttons = Children.toArray(children).filter(isValidElement);
  // Just under an equal share, so that rounding cannot cause a wrap.
  const share = `${99.9 / buttons.length}%` as const;
  const widthStyle = {
    equal: { minWidth: share },
    proportional: null,
    fixed: { width: share },
    full: styles.fullWidth,
  }[sizing];
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.key} style={[styles.cell, widthStyle]}>
          {button}
        </View>
      ))}
    </View>
  );
}

// The cells' padding forms the gaps, so that it counts towards their percentage widths.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  fullWidth: { width: '100%' },
  cell: { flexGrow: 1, maxWidth: '100%', padding: spacing.xs },
});
