import { ActivityIndicator, StyleSheet } from 'react-native';
import { size, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckButtonProps {
  label: string;
  accessibilityLabel: string;
  isChecked: boolean;
  isDisabled: boolean;
  isPending: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckButton(props: CheckButtonProps) {
  const { isChecked, isDisabled, isPending } = props;
  const colors = useColors();
  const color = isChecked ? 'success' : 'textTertiary';
  return (
    <Touchable
      role="checkbox"
      aria-label={props.accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled || isPending}
      onPress={() => props.onChange(!isChecked)}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} />
      ) : (
        <Icon name={isChecked ? 'check-circle' : 'circle-outline'} size={24} color={color} />
      )}
      <AppText variant="badge" color={color} maxFontSizeMultiplier={1.4}>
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
  disabled: { opacity: 0.5 },
  spinner: { height: 24 },
});
