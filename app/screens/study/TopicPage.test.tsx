import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getLatestPlayer } from '@/dev/testing/fakeExpoVideo';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestDevice, type TestDevice } from '@/dev/testing/testDevice';
import { pressControl } from '@/dev/testing/userActions';

const FIRST_CAPTION_TIME_MS = 3000;

let device: TestDevice;

async function openFirstTopic() {
  await renderApp(device);
  await pressControl('Read the first study topic');
  await screen.findByText('Topic 1 of 32');
}

beforeEach(() => {
  device = createTestDevice();
});

describe('while a video plays', () => {
  beforeEach(async () => {
    await openFirstTopic();
    await pressControl('Play video');
    await act(async () => getLatestPlayer().advanceTo(FIRST_CAPTION_TIME_MS));
    expect(device.speech.isSpeaking()).toBe(true);
  });

  test('pausing stops the voice', async () => {
    await act(async () => getLatestPlayer().pause());
    expect(device.speech.isSpeaking()).toBe(false);
  });

  test('turning narration off stops the voice but not the video', async () => {
    await act(async () =>
      fireEvent(screen.getByLabelText('Read captions aloud'), 'valueChange', false),
    );
    expect(device.speech.isSpeaking()).toBe(false);
    expect(getLatestPlayer().playing).toBe(true);
  });

  test.each([
    ['going back', 'Back', 'Read the first study topic'],
    ['opening the next topic', /^Next: /, 'Topic 2 of 32'],
  ])('%s releases the player and stops the voice', async (_action, buttonName, nextText) => {
    await pressControl(buttonName);
    await screen.findByText(nextText);
    expect(getLatestPlayer().isReleased).toBe(true);
    expect(device.speech.isSpeaking()).toBe(false);
  });

  test("Android's full screen, which it reports as the background, stops neither", async () => {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    const changeCalls = calls.filter(([eventName]) => eventName === 'change');
    await act(async () => changeCalls.forEach(([, listener]) => listener('background')));
    expect(getLatestPlayer().playing).toBe(true);
    expect(device.speech.isSpeaking()).toBe(true);
  });

  test('a player error offers another try', async () => {
    await act(async () => getLatestPlayer().emit('statusChange', { status: 'error' }));
    expect(screen.getByText(/^This video wouldn't play/)).toBeTruthy();
    await pressControl('Play video');
    expect(getLatestPlayer().playing).toBe(true);
  });
});

test('moving on to the next topic marks this one as read', async () => {
  await openFirstTopic();
  await pressControl(/^Next: /);
  await screen.findByText('Topic 2 of 32');
  const { marks } = await device.launch();
  expect(await marks.getMarkedIds('readMark')).toEqual(new Set(['how-the-tests-work']));
});

test('offers no practice where the build lacks the linked bank', async () => {
  // A temporary table hides the built one for this connection only.
  await device.databases.content.execute(
    `CREATE TEMP TABLE study_topics AS
     SELECT id, json_set(document, '$.linkedBankId', 'absent') AS document FROM main.study_topics;`,
  );
  await openFirstTopic();
  expect(screen.queryByRole('button', { name: 'Practise this topic' })).toBeNull();
});

test('opens a source in the browser when online', async () => {
  await openFirstTopic();
  const [link] = screen.getAllByRole('link');
  await act(async () => link && fireEvent.press(link));
  expect(device.links.openedUrls).toEqual([expect.stringMatching(/^https:/)]);
});
