import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import * as appTextModule from '@/components/AppText';
import * as clipVideoModule from '@/components/Hazard/ClipVideo';
import * as scoringBandsModule from '@/components/Hazard/ScoringBands';
import { getLatestPlayer } from '@/dev/testing/fakeExpoVideo';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestDevice, type TestDevice } from '@/dev/testing/testDevice';
import { emitAppState } from '@/dev/testing/userActions';
import { unlockModules } from '@/dev/unlockModules';
import { STALL_TIMEOUT_MS } from '@/hooks/hazard/useClipPlayback';

// Installed before any render, because React remounts a component whose identity changes.
const renderSpies = {
  text: jest.spyOn(appTextModule, 'AppText'),
  video: jest.spyOn(clipVideoModule, 'ClipVideo'),
  bands: jest.spyOn(scoringBandsModule, 'ScoringBands'),
};

let device: TestDevice;

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers(0);
}

const advanceTimers = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function finishCountdown(seconds = 3) {
  for (let index = 0; index < seconds; index++) await advanceTimers(1_000);
}

function clickAt(timeMs: number) {
  getLatestPlayer().advanceTo(timeMs);
  fireEvent(screen.getByLabelText('Flag a hazard'), 'responderStart');
}

async function playToEnd() {
  await act(async () => getLatestPlayer().emit('playToEnd'));
  await advanceTimers(100);
}

const getStoredAttempts = () => device.databases.progress.getAll('SELECT score FROM attempts');

async function openHazardTab() {
  await renderApp(device);
  await press('Hazard');
}

async function startFreeClip() {
  await openHazardTab();
  await press(/^Clip 1,/);
  await press('Start clip');
  await screen.findByText('Tap anywhere when a hazard starts to develop');
  await finishCountdown();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
  device = createTestDevice();
});

afterEach(() => jest.useRealTimers());

describe('the player', () => {
  beforeEach(startFreeClip);

  test("plays without stopping another app's audio", () => {
    expect(getLatestPlayer()).toMatchObject({
      playing: true,
      muted: true,
      audioMixingMode: 'mixWithOthers',
    });
  });

  test('scores a click after a stall on media time', async () => {
    getLatestPlayer().advanceTo(11_200);
    await advanceTimers(4_000);
    clickAt(11_200);
    await playToEnd();
    expect(await screen.findByLabelText('Score 4 out of 5')).toBeTruthy();
  });

  test('counts twelve quick clicks', () => {
    for (let index = 0; index < 12; index++) clickAt(1_000);
    expect(screen.getByLabelText('12 flags')).toBeTruthy();
  });

  test('stores one attempt when the end is reported twice', async () => {
    const player = getLatestPlayer();
    await act(async () => [1, 2].forEach(() => player.emit('playToEnd')));
    expect(await getStoredAttempts()).toHaveLength(1);
  });

  test('leaving mid-clip releases the player and stores no score', async () => {
    const player = getLatestPlayer();
    clickAt(11_200);
    await press('Close');
    await advanceTimers(3 * STALL_TIMEOUT_MS);
    expect(player.isReleased).toBe(true);
    expect(await getStoredAttempts()).toEqual([]);
  });

  test('a call discards the clicks, and the clip can be restarted', async () => {
    clickAt(10_000);
    await emitAppState('inactive');
    await emitAppState('active');
    expect(await getStoredAttempts()).toEqual([]);

    await press('Restart clip');
    await finishCountdown();
    clickAt(12_500);
    await playToEnd();
    expect(await getStoredAttempts()).toEqual([{ score: 3 }]);
  });

  test('offers a restart when playback stops and does not resume', async () => {
    getLatestPlayer().advanceTo(3_000);
    await advanceTimers(2 * STALL_TIMEOUT_MS);
    expect(screen.getByText('Clip interrupted')).toBeTruthy();
  });

  test('reports a clip that cannot be played', async () => {
    await act(async () => getLatestPlayer().emit('statusChange', { status: 'error' }));
    expect(screen.getByText("We couldn't play this clip")).toBeTruthy();
  });

  test('keeps the clicks when a save fails, and saves them on a retry', async () => {
    await device.databases.progress.execute('PRAGMA query_only = ON');
    clickAt(11_200);
    await playToEnd();
    await device.databases.progress.execute('PRAGMA query_only = OFF');
    await press('Try saving again');
    expect(await getStoredAttempts()).toEqual([{ score: 4 }]);
  });
});

describe('the review', () => {
  beforeEach(async () => {
    await startFreeClip();
    clickAt(11_200);
    await playToEnd();
    await screen.findByLabelText('Clip timeline');
  });

  test('progress renders the clock, and not the video, timeline or cards', async () => {
    await press('Play');
    await advanceTimers(100);
    Object.values(renderSpies).forEach((spy) => spy.mockClear());
    getLatestPlayer().advanceTo(10_500);
    await advanceTimers(100);

    expect(renderSpies.text.mock.calls.map(([{ children }]) => children)).toEqual([
      '10.5 s / 25.0 s',
    ]);
    expect(renderSpies.video).not.toHaveBeenCalled();
    expect(renderSpies.bands).not.toHaveBeenCalled();
  });

  test('a screen reader steps through the bands', async () => {
    for (let index = 0; index < 2; index++) {
      await advanceTimers(100);
      fireEvent(screen.getByLabelText('Clip timeline'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      });
    }
    await advanceTimers(100);
    expect(getLatestPlayer().currentTime).toBe(11);
    expect(screen.getByLabelText('Clip timeline')).toHaveAccessibilityValue({
      text: '11 seconds, a tap here scores 4',
    });
  });

  test('a jump plays from 2 s before the window, at the chosen speed', async () => {
    await press('Half speed', 'switch');
    await press('Watch it develop');
    const { currentTime, playing, playbackRate } = getLatestPlayer();
    expect([currentTime, playing, playbackRate]).toEqual([8, true, 0.5]);
  });

  test('leaving during playback pauses the player before it is released', async () => {
    await press('Play');
    await press('Back');
    expect(getLatestPlayer()).toMatchObject({ playing: false, isReleased: true });
  });
});

test('a mock plays each clip in turn, then shows its result', async () => {
  const storage = await device.launch();
  await unlockModules(storage, [1]);
  await openHazardTab();
  await press('Start hazard mock');
  await press('Start mock');

  const [mock] = await storage.attempts.getSummaries('hazardMock');
  const clipResults = (await storage.attempts.getAttempt(mock?.id ?? ''))?.clipResults ?? [];
  for (const [index, { clipId }] of clipResults.entries()) {
    await screen.findByText(`Clip ${index + 1} of 19`);
    await finishCountdown(5);
    const clip = await storage.contentRepository.getClip(clipId);
    clip?.hazards.forEach(({ windowStartMs }) => clickAt(windowStartMs));
    await playToEnd();
  }
  expect(await screen.findByLabelText('100/100 Pass')).toBeTruthy();
});
