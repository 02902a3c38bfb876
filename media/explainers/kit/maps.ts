import { Group } from '../engine/nodes';
import { Ferry, GROUND_Y } from './scenery';
import { Rect, Repeat, Shape, Stroke, Text } from './shapes';
import { CoachSide } from './vehicles';

/** Two coasts and a ferry between them. The coach stops on the far coast when `progress` is 1. */
export function SeaCrossing(progress: number) {
  const coachX = 150 + 960 * progress;
  const ferryX = Math.min(740, Math.max(540, coachX));
  return [
    Rect(0, GROUND_Y - 40, 1280, 120, 'sky'),
    Repeat(5, (index) =>
      Stroke(`M${420 + index * 100} ${526 + (index % 2) * 24}q12 -12 24 0t24 0`, 'white', 4),
    ),
    Shape('M0 430V330Q120 250 300 430ZM980 430Q1140 270 1280 320V430Z', 'leaf'),
    Shape('M0 426H400L370 576H0ZM1280 426H880L910 576H1280Z', 'border'),
    Text('UK', 180, 500, { size: 52 }),
    Text('France', 1090, 500, { size: 52 }),
    CoachSide({ x: coachX, y: 428, scale: 0.46, isMirrored: true }),
    Group({ x: ferryX, y: 470 }, Ferry({ scale: 1.2 })),
  ];
}
