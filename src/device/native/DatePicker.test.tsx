import { render } from '@testing-library/react-native';
import NativeDatePicker, { type DatePickerProps } from 'react-native-date-picker';

import { DatePicker } from './DatePicker';

jest.mock('react-native-date-picker', () => jest.fn(() => null));

async function renderPicker(onChange = jest.fn()): Promise<DatePickerProps | undefined> {
  await render(
    <DatePicker
      value="2027-03-06"
      onChange={onChange}
      locale="de"
      isDark
      accessibilityLabel="Datum"
    />,
  );
  return jest.mocked(NativeDatePicker).mock.lastCall?.[0];
}

it('shows the date at local noon', async () => {
  const nativeProps = await renderPicker();

  expect(nativeProps?.date).toEqual(new Date(2027, 2, 6, 12));
});

it('renders a date-only picker in the given locale and theme', async () => {
  const nativeProps = await renderPicker();

  expect(nativeProps).toMatchObject({ mode: 'date', locale: 'de', theme: 'dark' });
});

it('reports the local calendar date of the selection', async () => {
  const onChange = jest.fn();
  const nativeProps = await renderPicker(onChange);

  nativeProps?.onDateChange?.(new Date(2027, 11, 24, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-12-24');
});
