import { execFileSync } from 'node:child_process';

/** Jest cannot change its own time zone, so `expression` is evaluated in another process. */
function evaluateInLondon(expression: string): unknown {
  const script = `const { formatIsoDate, getCalendarDay, getDayStart, parseIsoDate } =
    require('./domain/calendar/calendarDay.ts'); console.log(JSON.stringify(${expression}))`;
  const env = { ...process.env, TZ: 'Europe/London' };
  return JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', '-e', script], { env }).toString(),
  );
}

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
