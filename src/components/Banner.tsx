import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../hooks/useIsCompact';
import { radius, size, spacing, tones, useColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: Tone;
  onPress?(): void;
  action?: ButtonProps;
  trailing?: ReactNode;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  onPress,
  action,
  trailing,
}: BannerProps) {
  const colors = useColors();
  const isCompact = useIsCompact();
  const { background, foreground } = tones[tone];
  const isStacked = isCompact && action !== undefined;
  const mainStyle = [styles.main, !isStacked && styles.mainInRow];
  const content = (
    <>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="label" color={foreground} numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
      </View>
    </>
  );
  return (
    <View
      style={[styles.banner, !isStacked && styles.row, { backgroundColor: colors[background] }]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {action && (
        <Button variant="link" isSmall {...action} style={isStacked && styles.stackedAction} />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingRight: spacing.xs, borderRadius: radius.control },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    gap: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  mainInRow: { flex: 1 },
  text: { flex: 1 },
  stackedAction: {
    alignSelf: 'flex-start',
    marginLeft: 34,
    marginTop: -spacing.md,
    marginBottom: spacing.xs,
  },
});
