import { DateTime } from 'luxon';
import { StyleSheet } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';

import type { DatePickerProps } from '../types';

export function DatePicker({
  value,
  onChange,
  locale,
  isDark,
  accessibilityLabel,
}: DatePickerProps) {
  // The picker keeps the time of day. Noon exists on every date; some zones skip midnight.
  const date = DateTime.fromISO(value).set({ hour: 12 }).toJSDate();

  function handleDateChange(selectedDate: Date) {
    const isoDate = DateTime.fromJSDate(selectedDate).toISODate();
    if (isoDate !== null) {
      onChange(isoDate);
    }
  }

  return (
    <NativeDatePicker
      mode="date"
      date={date}
      onDateChange={handleDateChange}
      locale={locale}
      theme={isDark ? 'dark' : 'light'}
      accessibilityLabel={accessibilityLabel}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
