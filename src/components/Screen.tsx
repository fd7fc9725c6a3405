import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { spacing, useStyles, type Colors } from '../theme';
import { OfflineBar } from './system/OfflineBar';

interface ScreenProps {
  header?: ReactNode;
  /** The colour behind the status bar and the header. */
  headerColor?: string;
  /** When the content was fetched, for the Offline bar. */
  fetchedAt?: number;
}

export function Screen({
  header,
  headerColor,
  fetchedAt,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={{ paddingTop: insets.top, backgroundColor: headerColor }}>
        <OfflineBar fetchedAt={fetchedAt} />
        {header}
      </View>
      {children}
    </View>
  );
}

/** The padding of a screen's scrolling content. */
export function useContentStyle(options?: { hasFloatingButton: boolean }) {
  const paddingBottom = useBottomPadding(options);
  return { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom };
}

export function ScrollContent(props: ScrollViewProps) {
  return <ScrollView contentContainerStyle={useContentStyle()} {...props} />;
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  });
