import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Occasion } from '../api/types';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { radius, size, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { ArtTile } from './Art';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Illustration = { icon: IconName; tone?: Tone } | { occasion: Occasion };

type StatusProps = PropsWithChildren<{ title: string; message: string }> & Illustration;

/** An illustration, what happened, and as children the buttons for what to do next. */
export function StatusMessage({ title, message, children, ...illustration }: StatusProps) {
  return (
    <View style={styles.status}>
      {'occasion' in illustration ? (
        <ArtTile occasion={illustration.occasion} size={160} style={styles.art} />
      ) : (
        <IconTile {...illustration} diameter={112} />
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
export function StatusView(props: StatusProps) {
  const paddingBottom = useBottomPadding() + size.header;
  useAnnouncement(props.title);
  return (
    <ScrollView contentContainerStyle={[styles.screen, { paddingBottom }]}>
      <StatusMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  status: { alignItems: 'center', gap: spacing.xl, padding: spacing.lg },
  art: { borderRadius: radius.pill },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.md },
});
