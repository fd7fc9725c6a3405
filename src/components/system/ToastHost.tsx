import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { durationMs, radius, size, spacing, useStyles, type Colors } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const VISIBILITY_TIME_MS = 3_500;

/** Gives brief feedback on the user's own action. */
export function showToast(type: 'success' | 'error', text: string) {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

function ToastMessage({ icon, text }: { icon: IconName; text: string | undefined }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.toast}>
      <Icon name={icon} size={20} color="background" />
      <AppText variant="label" color="background" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastMessage icon="check-circle" text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastMessage icon="alert-circle" text={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={toastConfig}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : durationMs.medium }}
      topOffset={insets.top + size.header}
      visibilityTime={VISIBILITY_TIME_MS}
    />
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    toast: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.textPrimary,
      boxShadow: `0 6px 16px ${colors.shadow}`,
    },
    text: { flexShrink: 1 },
  });
