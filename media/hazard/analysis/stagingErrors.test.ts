import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Actor } from '../script/actors';
import type { Clip } from '../script/clip';
import { Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, createStationaryTrack } from '../script/tracks';
import { findStagingErrors } from './stagingErrors';

const LANE = -1.8;

function buildAdult(distance: number, offset = LANE): Actor {
  return { model: 'adult', colour: '#fff', track: createStationaryTrack(distance, offset) };
}

/** The bus stops at distance 32. */
function buildClip(hazardActor = buildAdult(44), overrides: Partial<Clip> = {}): Clip {
  return {
    id: 'test',
    title: 'Test',
    durationSeconds: 8,
    setting: SETTINGS.suburb,
    weather: 'sun',
    route: new Route([]),
    bus: createLaneTrack({
      offset: LANE,
      speed: [
        [2, 8],
        [6, 0],
      ],
    }),
    features: [],
    background: [],
    hazards: [{ actors: [hazardActor], start: 1, end: 5, clue: '', explanation: '' }],
    ...overrides,
  };
}

const getReport = (clip: Clip) => findStagingErrors(clip).join('\n');

test('accepts a bus that stops short of a visible hazard', () => {
  assert.equal(getReport(buildClip()), '');
});

test('reports an actor in the path of the bus', () => {
  assert.match(
    getReport(buildClip(undefined, { background: [buildAdult(20)] })),
    /the bus and adult 1 .* overlap/,
  );
});

test('reports two actors in the same position', () => {
  assert.match(
    getReport(buildClip(undefined, { background: [buildAdult(44.2)] })),
    /adult 0 .* and adult 1 .* overlap/,
  );
});

test('reports a hazard that is too small when its window opens', () => {
  assert.match(getReport(buildClip(buildAdult(120))), /hazard radius/);
});

test('reports a hazard that leaves the frame during its window', () => {
  assert.match(getReport(buildClip(buildAdult(44, -12))), /out of frame/);
});

test('reports a bus that does not slow for the hazard', () => {
  const bus = createLaneTrack({ offset: LANE, speed: 4 });
  assert.match(getReport(buildClip(undefined, { bus })), /bus slows by 0.0/);
});

test('reports harsh braking', () => {
  const bus = createLaneTrack({
    offset: LANE,
    speed: [
      [3.5, 8],
      [4.5, 0],
    ],
  });
  assert.match(getReport(buildClip(undefined, { bus })), /deceleration exceeds/);
});
