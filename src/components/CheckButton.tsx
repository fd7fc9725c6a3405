import { ActivityIndicator, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, size, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// A larger label below the check mark would take the width of the row's title.
const MAX_STACKED_FONT_SCALE = 1.4;

interface CheckButtonProps {
  label: string;
  accessibilityLabel: string;
  /** Puts the label beside the check mark instead of below it. */
  isInline?: boolean;
  isChecked: boolean;
  isDisabled: boolean;
  isPending: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckButton(props: CheckButtonProps) {
  const { isInline, isChecked, isDisabled, isPending } = props;
  const colors = useColors();
  const color = isChecked ? 'success' : 'textTertiary';
  return (
    <Touchable
      role="checkbox"
      aria-label={props.accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled || isPending}
      onPress={() => props.onChange(!isChecked)}
      style={[styles.button, isInline && styles.inline, isDisabled && styles.disabled]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} />
      ) : (
        <Icon name={isChecked ? 'check-circle' : 'circle-outline'} size={24} color={color} />
      )}
      <AppText
        variant={isInline ? 'label' : 'badge'}
        color={color}
        maxFontSizeMultiplier={isInline ? MAX_FONT_SCALE : MAX_STACKED_FONT_SCALE}
      >
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.control,
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.xs,
  },
  inline: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.5 },
  spinner: { height: 24 },
});
