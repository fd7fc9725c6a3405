import { countDaysUntil, countRemainingDays, getNextDay, getToday } from './dates';

function setNow(instant: string) {
  jest.useFakeTimers({ now: new Date(instant) });
}

afterEach(() => jest.useRealTimers());

describe('getToday', () => {
  it.each([
    ['Pacific/Auckland', '2027-03-07'],
    ['Europe/Berlin', '2027-03-07'],
    ['America/Los_Angeles', '2027-03-06'],
  ])('gives the date in %s', (timeZone, expectedDate) => {
    setNow('2027-03-06T23:30:00Z');

    expect(getToday(timeZone)).toBe(expectedDate);
  });

  it("uses the device's zone for a zone that it does not know", () => {
    setNow('2027-03-06T12:00:00');

    expect(getToday('Europe/Unknown')).toBe('2027-03-06');
  });
});

describe('getNextDay', () => {
  it.each([
    ['2027-12-31', '2028-01-01'],
    ['2028-02-28', '2028-02-29'],
    ['2027-10-31', '2027-11-01'],
  ])('follows %s with %s', (date, expectedDate) => {
    expect(getNextDay(date)).toBe(expectedDate);
  });
});

describe('countDaysUntil', () => {
  it('counts whole days across a daylight saving change', () => {
    setNow('2027-03-27T12:00:00Z');

    expect(countDaysUntil('2027-03-29', 'Europe/Berlin')).toBe(2);
  });

  it("is negative once the day has ended in the list's zone", () => {
    setNow('2027-03-06T23:00:00Z');

    expect(countDaysUntil('2027-03-06', 'Europe/Berlin')).toBe(-1);
  });
});

describe('countRemainingDays', () => {
  it.each([
    ['a new invite on a device whose clock is a minute behind', '2027-03-13T12:01:00Z', 7],
    ['a started day', '2027-03-07T18:00:00Z', 2],
    ['the last minutes', '2027-03-06T12:05:00Z', 1],
  ])('counts %s', (_description, instant, expectedDayCount) => {
    setNow('2027-03-06T12:00:00Z');

    expect(countRemainingDays(instant)).toBe(expectedDayCount);
  });
});
