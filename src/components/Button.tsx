import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useHasLargeText } from '../hooks/useIsCompact';
import { radius, size, spacing, tones, useColors, type ColorRole } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  background?: ColorRole;
  foreground: ColorRole;
  border?: ColorRole;
}

const VARIANT_COLORS = {
  primary: tones.solid,
  secondary: { ...tones.surface, border: 'border' },
  tinted: tones.accent,
  success: tones.success,
  danger: tones.danger,
  plain: { foreground: 'textSecondary' },
  link: { foreground: 'onAccentTint' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Also shows `icon` beside large text, as a sign-in provider's logo requires. */
  isIconRequired?: boolean;
  isSmall?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconRequired = false,
  isSmall = false,
  isDisabled = false,
  isPending = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const colors = useColors();
  // Large text needs the icon's width, and would leave it at the edge when the label wraps.
  const isIconHidden = useHasLargeText() && !isIconRequired;
  const enabledColors: ButtonColors = VARIANT_COLORS[variant];
  const { background, foreground, border }: ButtonColors = isDisabled
    ? { background: enabledColors.background && 'surfaceInset', foreground: 'textTertiary' }
    : enabledColors;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.smallButton,
        background && { backgroundColor: colors[background] },
        border && [styles.outline, { borderColor: colors[border] }],
        style,
      ]}
    >
      <View style={[styles.content, isPending && styles.hidden]}>
        {icon && !isIconHidden && <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />}
        <AppText
          variant={isSmall ? 'label' : 'bodyStrong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isPending && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.control,
  },
  smallButton: {
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.iconTile,
  },
  outline: { borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
