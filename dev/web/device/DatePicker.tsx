import { DateTime, Info } from 'luxon';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../src/components/AppText';
import { IconButton } from '../../../src/components/IconButton';
import type { DatePickerProps } from '../../../src/device/types';
import { radius, size, spacing, useColors } from '../../../src/theme';

// Six weeks fit any month, so the height stays constant.
const DAY_COUNT = 42;

export function DatePicker({ value, onChange, locale, accessibilityLabel }: DatePickerProps) {
  const colors = useColors();
  const [month, setMonth] = useState(() => DateTime.fromISO(value, { locale }).startOf('month'));
  const days = Array.from({ length: DAY_COUNT }, (_, index) =>
    month.startOf('week').plus({ days: index }),
  );

  function renderDay(day: DateTime) {
    const date = day.toFormat('yyyy-MM-dd');
    const isSelected = date === value;
    return (
      <View key={date} style={styles.cell}>
        {day.hasSame(month, 'month') && (
          <Pressable
            role="button"
            aria-label={date}
            onPress={() => onChange(date)}
            style={[styles.day, isSelected && { backgroundColor: colors.accent }]}
          >
            <AppText variant="cardTitle" color={isSelected ? 'onAccent' : 'textPrimary'}>
              {day.day}
            </AppText>
          </Pressable>
        )}
      </View>
    );
  }

  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(month.minus({ months: 1 }))}
        />
        <AppText variant="heading">{month.toFormat('LLLL yyyy')}</AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(month.plus({ months: 1 }))}
        />
      </View>
      <View style={styles.grid}>
        {Info.weekdays('short', { locale }).map(weekday => (
          <View key={weekday} style={styles.cell}>
            <AppText variant="badge" color="textTertiary">
              {weekday}
            </AppText>
          </View>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { width: '100%', gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: `${100 / 7}%`,
    height: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
