import { execFileSync } from 'node:child_process';

import { formatIsoDate, getCalendarDay, getDayStart, parseIsoDate } from './calendarDay';
import { getMonthGrid, getMonthStart } from './monthGrid';

/** Jest cannot change its own time zone, so `expression` is evaluated in another process. */
function evaluateInLondon(expression: string): unknown {
  const script = `const { formatIsoDate, getCalendarDay, getDayStart, parseIsoDate } =
    require('./domain/calendar/calendarDay.ts'); console.log(JSON.stringify(${expression}))`;
  const env = { ...process.env, TZ: 'Europe/London' };
  return JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', '-e', script], { env }).toString(),
  );
}

const getDay = (year: number, month: number, date: number) =>
  getCalendarDay(new Date(year, month - 1, date));

test('changes day at local midnight on both sides of each clock change', () => {
  const times = [
    '2027-03-27T23:59Z',
    '2027-03-28T22:59Z',
    '2027-03-28T23:00Z',
    '2027-10-30T23:00Z',
    '2027-10-31T23:59Z',
  ];

  expect(
    evaluateInLondon(
      `${JSON.stringify(times)}.map((time) => formatIsoDate(getCalendarDay(Date.parse(time))))`,
    ),
  ).toEqual(['2027-03-27', '2027-03-28', '2027-03-29', '2027-10-31', '2027-10-31']);
});

test('gives the days of the clock changes 23 and 25 hours', () => {
  expect(
    evaluateInLondon(`['2027-03-28', '2027-10-31'].map(parseIsoDate)
      .map((day) => (getDayStart(day + 1) - getDayStart(day)) / 3600000)`),
  ).toEqual([23, 25]);
});

test('stores and reads back a leap day', () => {
  const day = getDay(2028, 2, 29);

  expect(formatIsoDate(day)).toBe('2028-02-29');
  expect(parseIsoDate('2028-02-29')).toBe(day);
});

test.each(['', 'soon', '2027-02-30', '2027-13-01', '2027', '2027-01-10T09:00'])(
  'reads %j as no date',
  (text) => {
    expect(parseIsoDate(text)).toBeNull();
  },
);

test('moves from the 31st of December to the start of the next year', () => {
  expect(getMonthStart(getDay(2027, 12, 31), 1)).toBe(getDay(2028, 1, 1));
});

test('lays out a month that starts on a Sunday across six weeks from Monday', () => {
  const dates = getMonthGrid(getDay(2027, 8, 1)).map((week) =>
    week.map((day) => day && getDayStart(day).getDate()),
  );

  expect(dates[0]).toEqual([null, null, null, null, null, null, 1]);
  expect(dates[5]).toEqual([30, 31, null, null, null, null, null]);
});
