import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, spacing, useColors } from '../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 900;

/** The pulsing container of a screen's placeholder shapes. */
export function Skeleton({ isInSheet, children }: PropsWithChildren<{ isInSheet?: boolean }>) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={!isInSheet && styles.clip}
    >
      <Animated.View style={[styles.skeleton, !isInSheet && styles.screenPadding, pulseStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

export function SkeletonShape({ width, height }: { width?: DimensionValue; height: number }) {
  const backgroundColor = useColors().placeholder;
  return <View style={[styles.block, { width, height, backgroundColor }]} />;
}

export function SkeletonRow({ tileSize = 44 }: { tileSize?: number }) {
  return (
    <Card style={styles.row}>
      <SkeletonShape width={tileSize} height={tileSize} />
      <View style={styles.lines}>
        <SkeletonShape width="62%" height={14} />
        <SkeletonShape width="40%" height={12} />
      </View>
    </Card>
  );
}

export function RowsSkeleton({ hasSummaryCard = false }: { hasSummaryCard?: boolean }) {
  return (
    <Skeleton>
      {hasSummaryCard && <SkeletonShape height={108} />}
      <SkeletonShape width="45%" height={14} />
      <SkeletonRow />
      <SkeletonRow />
      <SkeletonRow />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  skeleton: { gap: spacing.md },
  screenPadding: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  block: { borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
