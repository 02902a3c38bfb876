import { formatIsoDate, getCalendarDay, getDayStart, parseIsoDate } from './calendarDay';
import { getMonthGrid, getMonthStart } from './monthGrid';

const getDay = (year: number, month: number, date: number) =>
  getCalendarDay(new Date(year, month - 1, date));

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
