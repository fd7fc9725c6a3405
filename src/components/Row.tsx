import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface RowProps {
  overline?: string;
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Controls after the text. They stay separate from the row's own press target. */
  trailing?: ReactNode;
  trailingIcon?: IconName | null;
  onPress?(): void;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
}

export function Row({
  overline,
  title,
  subtitle,
  subtitleLineCount,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isSelected,
  isDisabled = false,
  isPending = false,
  trailingIcon = onPress && !trailing && isSelected === undefined ? 'chevron-right' : null,
}: RowProps) {
  const colors = useColors();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />)}
      <View style={styles.text}>
        {overline ? (
          <AppText variant="caption" color="textTertiary">
            {overline}
          </AppText>
        ) : null}
        <AppText
          variant="bodyStrong"
          color={isDisabled ? 'textTertiary' : 'textPrimary'}
          numberOfLines={3}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textTertiary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      {!isPending && trailingIcon && <Icon name={trailingIcon} color="textTertiary" />}
      {isSelected && <Icon name="check" color="accent" />}
    </>
  );
  const mainStyle = [styles.main, trailing ? styles.mainBeforeTrailing : null];

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          aria-busy={isPending}
          disabled={isDisabled || isPending}
          onPress={() => onPress()}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  mainBeforeTrailing: { paddingRight: spacing.sm },
  text: { flex: 1, gap: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '50%',
    paddingRight: spacing.sm,
  },
});
