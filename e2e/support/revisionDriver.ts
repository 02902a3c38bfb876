import { millisecondsInDay } from 'date-fns/constants';

/** Monday 11 January 2027, 09:00 in London. */
const START_TIME = Date.UTC(2027, 0, 11, 9);

/** Sets the device's clock to `dayCount` days after the start. It runs on from there. */
export function setDay(app, dayCount) {
  return app.page.clock.setSystemTime(START_TIME + dayCount * millisecondsInDay);
}

export async function relaunchOnDay(app, dayCount, path = '/') {
  await app.waitForWrites();
  await setDay(app, dayCount);
  await app.open(path);
}

/** On the "Dates and time" screen, picks a date in the month that the calendar opens on. */
export async function chooseTestDate(app, testTitle, dateLabel) {
  await app.tap(new RegExp(`^${testTitle}`));
  await app.choose(dateLabel);
}

/** Finishes the open practice. Its result shows only once every answer has been stored. */
export async function finishPractice(app) {
  await app.tap('Finish');
  await app.getButton('Review all').waitFor();
}
