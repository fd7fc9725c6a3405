import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, useStyles, type Colors } from '../theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...props} />;
}

/** A card of rows with a divider between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    divider: { height: 1, backgroundColor: colors.surfaceInset },
  });
