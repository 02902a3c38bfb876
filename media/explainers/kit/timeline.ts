import { clampFraction } from '../engine/clock';
import { defineComponent, Group } from '../engine/nodes';
import { getContrastColor, type Color } from '../engine/palette';
import { measureText } from '../engine/text';
import { Dimension } from './labels';
import { getRectPath, Icon, Line, Rect, Stroke, Text, type IconName } from './shapes';
import { BusSide, CoachSide } from './vehicles';

export const ACTIVITIES = {
  driving: { color: 'teal', icon: 'mdiSteering' },
  work: { color: 'plum', icon: 'mdiClipboardCheck' },
  duty: { color: 'tealBright', icon: 'mdiBus' },
  break: { color: 'amber', icon: 'mdiCoffee' },
  rest: { color: 'navy', icon: 'mdiBed' },
  waiting: { color: 'steel', icon: 'mdiTimerSand' },
  weeklyRest: { color: 'blue', icon: 'mdiHome' },
} satisfies Record<string, { color: Color; icon: IconName }>;

export type Segment = readonly [activity: keyof typeof ACTIVITIES, length: number, label?: string];

export interface TimelineProps {
  segments: Segment[];
  /** The fraction of the segments' total length that is filled. */
  progress: number;
  /** The length that fills `width`. Defaults to the segments' total. */
  span?: number;
  width?: number;
  /** Drawn above the leading edge. */
  vehicle?: 'bus' | 'coach';
  /** A measurement under the bar, in the units of the segments. */
  bracket?: { from: number; to: number; label: string };
}

const HEIGHT = 104;

/** A label that is wider than its segment goes underneath it. */
function SegmentContents([activity, , label = '']: Segment, width: number) {
  const { color, icon } = ACTIVITIES[activity];
  const contrastColor = getContrastColor(color);
  const textWidth = measureText(label, 40);
  if (label && textWidth + 84 < width) {
    return [
      Icon(icon, -textWidth / 2 - 4, 0, 48, contrastColor),
      Text(label, 28, 0, { size: 40, color: contrastColor }),
    ];
  }
  if (label && textWidth + 20 < width) return Text(label, 0, 0, { size: 40, color: contrastColor });
  return [
    width > 48 && Icon(icon, 0, 0, 42, contrastColor),
    label !== '' && [
      Line(
        [
          [0, HEIGHT / 2 + 4],
          [0, HEIGHT / 2 + 16],
        ],
        'ink',
        4,
      ),
      Text(label, 0, HEIGHT / 2 + 42),
    ],
  ];
}

/** A bar of activities that fills from the left. The origin is the middle of its left end. */
export const Timeline = defineComponent<TimelineProps>(
  ({ segments, progress, span, width = 1080, vehicle, bracket }) => {
    const totalLength = segments.reduce((sum, [, length]) => sum + length, 0);
    const unitWidth = width / (span ?? totalLength);
    const filledWidth = totalLength * progress * unitWidth;
    const Vehicle = vehicle === 'bus' ? BusSide : CoachSide;
    let nextLeft = 0;
    const blocks = segments.map((segment) => {
      const left = nextLeft;
      nextLeft += segment[1] * unitWidth;
      return { segment, left, blockWidth: nextLeft - left };
    });
    const bracketY = HEIGHT / 2 + 100;
    return [
      Rect(0, -HEIGHT / 2, width, HEIGHT, 'border', 16),
      Group(
        { clip: getRectPath(0, -HEIGHT / 2, Math.max(filledWidth, 0.01), HEIGHT, 16) },
        blocks.map(({ segment, left, blockWidth }) => [
          Rect(left, -HEIGHT / 2, blockWidth, HEIGHT, ACTIVITIES[segment[0]].color),
          left > 0 && Stroke(`M${left} ${-HEIGHT / 2}v${HEIGHT}`, 'background', 4),
        ]),
      ),
      blocks.map(({ segment, left, blockWidth }) =>
        Group(
          {
            x: left + blockWidth / 2,
            opacity: clampFraction(((filledWidth - left) / blockWidth - 0.75) * 5),
          },
          SegmentContents(segment, blockWidth),
        ),
      ),
      vehicle &&
        Vehicle({
          x: 100 + (filledWidth / width) * (width - 200),
          y: -HEIGHT / 2 - 4,
          scale: 0.42,
          isMirrored: true,
        }),
      bracket && [
        Dimension({
          from: [bracket.from * unitWidth, bracketY],
          to: [bracket.to * unitWidth, bracketY],
          color: 'muted',
        }),
        Text(bracket.label, ((bracket.from + bracket.to) / 2) * unitWidth, bracketY + 40, {
          size: 38,
        }),
      ],
    ];
  },
);
