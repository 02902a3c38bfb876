import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLaneTrack, createWaypointTrack, FACING, getDistance, getSpeed } from './tracks';

function assertNear(actual: number, expected: number): void {
  assert.ok(Math.abs(actual - expected) < 0.02, `${actual} is not within 0.02 of ${expected}`);
}

test('a lane track stops in half its speed times its braking time', () => {
  const track = createLaneTrack({
    offset: 0,
    speed: [
      [2, 10],
      [6, 0],
    ],
  });
  assertNear(getDistance(track, 9) - getDistance(track, 2), 20);
});

test('an oncoming lane track passes its anchor towards the origin', () => {
  const track = createLaneTrack({
    offset: 2,
    speed: 8,
    isOncoming: true,
    anchor: { time: 5, distance: 40 },
  });
  assertNear(getDistance(track, 6), 32);
});

test('a lane track does not move sideways while stopped', () => {
  const track = createLaneTrack({
    offset: [
      [0, 0],
      [10, 3],
    ],
    speed: [
      [2, 5],
      [4, 0],
      [6, 0],
      [8, 5],
    ],
  });
  assertNear(track.getPose(6).offset, track.getPose(4).offset);
});

test('a waypoint track stops at a repeated position', () => {
  assertNear(
    getSpeed(
      createWaypointTrack([
        [0, 0, 0],
        [2, 0, 3],
        [4, 0, 3],
        [6, 0, 6],
      ]),
      3,
    ),
    0,
  );
});

test('a reversing waypoint track faces away from its direction of travel', () => {
  const track = createWaypointTrack(
    [
      [0, 0, -9],
      [4, 0, -2],
    ],
    { isReversing: true },
  );
  assertNear(track.getPose(2).heading, FACING.left);
});
