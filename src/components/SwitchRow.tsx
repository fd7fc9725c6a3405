import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durationMs, radius, useStyles, type Colors } from '../theme';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
  isPending?: boolean;
}

/** A row that is one switch, so that its whole area is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationMs.short }) },
      ],
    }),
    [value],
  );
  const track = (
    <View
      style={[styles.track, value && styles.activeTrack, rowProps.isDisabled && styles.disabled]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={rowProps.isDisabled || rowProps.isPending}
      onPress={() => onChange(!value)}
    >
      <Row {...rowProps} trailing={track} />
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    track: {
      width: 46,
      marginRight: 6,
      padding: 2,
      borderRadius: radius.pill,
      backgroundColor: colors.switchTrack,
    },
    activeTrack: { backgroundColor: colors.accent },
    disabled: { opacity: 0.4 },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: radius.pill,
      backgroundColor: colors.switchThumb,
    },
  });
