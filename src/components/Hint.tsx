import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { MAX_FONT_SCALE, spacing, typography, type ColorRole } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface HintProps {
  icon: IconName;
  text: string;
  color?: ColorRole;
  /** Announces the text, for feedback on the user's action. */
  isAlert?: boolean;
}

export function Hint({ icon, text, color = 'textTertiary', isAlert = false }: HintProps) {
  const { fontScale } = useWindowDimensions();
  const firstLineHeight = typography.caption.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  useAnnouncement(isAlert ? text : undefined);
  return (
    <View role={isAlert ? 'alert' : undefined} style={styles.hint}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon name={icon} size={18} color={color} />
      </View>
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function ErrorHint({ text }: { text: string | undefined }) {
  return text ? <Hint icon="alert-circle-outline" color="danger" text={text} isAlert /> : null;
}

/** Shows the translated message of a failed request, or nothing without one. */
export function RequestError({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  return <ErrorHint text={error ? getErrorMessage(error) : undefined} />;
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
