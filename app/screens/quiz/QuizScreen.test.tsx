import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { requireValue } from '@/dev/testing/requireValue';
import { createTestDevice, type TestDevice } from '@/dev/testing/testDevice';
import { emitAppState, pressControl } from '@/dev/testing/userActions';

let device: TestDevice;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  device = createTestDevice();
  await renderApp(device);
  await pressControl('Try free questions');
});

describe('while a question is read aloud', () => {
  beforeEach(() => pressControl('Read question aloud'));

  test('the next segment follows the first', async () => {
    await act(async () => device.speech.endUtterance('done'));
    expect(device.speech.spokenTexts[1]).toMatch(/^A: /);
  });

  test.each(['Next', 'Close', 'Stop reading'])('%s stops the speech', async (buttonName) => {
    expect(device.speech.isSpeaking()).toBe(true);
    await pressControl(buttonName);
    expect(device.speech.isSpeaking()).toBe(false);
  });

  test('going to the background stops the speech', async () => {
    await emitAppState('background');
    expect(device.speech.isSpeaking()).toBe(false);
  });
});

test('opening another screen stops the speech of an explanation', async () => {
  await pressControl(/^A\. /, 'radio');
  await pressControl('Read explanation aloud');
  await pressControl(/^Study: /);
  expect(device.speech.isSpeaking()).toBe(false);
});

test('a report names the question and content version, and holds no answer', async () => {
  await pressControl(/^A\. /, 'radio');
  await pressControl('Report a problem');
  const body = new URL(requireValue(device.links.openedUrls[0])).searchParams.get('body');
  expect(body?.trim().split('\r\n')).toEqual([
    '---',
    expect.stringMatching(/^App version: /),
    'Question: carrying-passengers-001',
    expect.stringMatching(/^Content version: \w+$/),
  ]);
});

test('the learner is told when an answer cannot be saved', async () => {
  await screen.findByRole('radio', { name: /^A\. / });
  await device.databases.progress.execute('PRAGMA query_only = ON');
  await pressControl(/^A\. /, 'radio');
  expect(await screen.findByText(/We couldn't save that/)).toBeOnTheScreen();
});
