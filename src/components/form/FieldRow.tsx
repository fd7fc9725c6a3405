import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme';

/** Two fields side by side, the first one wider. They stack when the screen is narrow. */
export function FieldRow({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.fields, !isCompact && styles.row]}>
      <View style={!isCompact && styles.first}>{first}</View>
      <View style={!isCompact && styles.second}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  first: { flex: 7 },
  second: { flex: 5 },
});
