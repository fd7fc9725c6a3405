import { useEffect, useRef, type PropsWithChildren } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { durationMs } from '../theme';

/** Briefly scales and fades `children` in when `value` changes, but not on the first render. */
export function PopOnChange({ value, children }: PropsWithChildren<{ value: unknown }>) {
  const progress = useSharedValue(1);
  const previousValueRef = useRef(value);

  useEffect(() => {
    if (previousValueRef.current !== value) {
      previousValueRef.current = value;
      progress.set(
        withSequence(
          withTiming(0, { duration: 0 }),
          withTiming(1, { duration: durationMs.medium }),
        ),
      );
    }
  }, [progress, value]);

  const style = useAnimatedStyle(
    () => ({
      opacity: 0.4 + 0.6 * progress.get(),
      transform: [{ scale: 0.92 + 0.08 * progress.get() }],
    }),
    [progress],
  );
  return <Animated.View style={style}>{children}</Animated.View>;
}
