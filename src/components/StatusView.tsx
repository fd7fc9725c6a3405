import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import type { Occasion } from '../api/types';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { radius, size, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { ArtTile } from './Art';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Illustration = { icon: IconName; tone?: Tone } | { occasion: Occasion };

type StatusProps = PropsWithChildren<{ title: string; message: string; isSmall?: boolean }> &
  Illustration;

/** An illustration, what happened, and as children the buttons for what to do next. */
export function StatusMessage({ title, message, isSmall, children, ...illustration }: StatusProps) {
  return (
    <View style={[styles.status, isSmall && styles.smallStatus]}>
      {'occasion' in illustration ? (
        <ArtTile occasion={illustration.occasion} size={160} style={styles.art} />
      ) : (
        <IconTile {...illustration} diameter={isSmall ? 64 : 112} />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

/** A `StatusMessage` that fills the screen. */
export function StatusView({
  refreshControl,
  ...props
}: StatusProps & Pick<ScrollViewProps, 'refreshControl'>) {
  const paddingBottom = useBottomPadding() + size.header;
  useAnnouncement(props.title);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.screen, { paddingBottom }]}
    >
      <StatusMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  status: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  smallStatus: { gap: spacing.md, paddingVertical: spacing.md },
  art: { borderRadius: radius.pill },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.md },
});
