import { defineComponent } from '../engine/nodes';
import { getContrastColor, type Color } from '../engine/palette';
import type { Bar } from './charts';
import { Statistic } from './labels';
import { Arc, Circle, getPolarPoint, Icon, Line, Repeat, Text } from './shapes';
import { ACTIVITIES, Timeline, type Segment, type TimelineProps } from './timeline';

function formatDuration(hours: number): string {
  const minutes = Math.round(hours * 4) * 15;
  return minutes % 60 === 0 ? `${minutes / 60} h` : `${Math.floor(minutes / 60)} h ${minutes % 60}`;
}

/** Hours of `activity` in the filled part of a timeline. */
function sumActivityHours(segments: Segment[], activity: Segment[0], progress: number): number {
  let remainingHours = progress * segments.reduce((sum, [, length]) => sum + length, 0);
  let activityHours = 0;
  for (const [segmentActivity, length] of segments) {
    if (segmentActivity === activity)
      activityHours += Math.max(0, Math.min(length, remainingHours));
    remainingHours -= length;
  }
  return activityHours;
}

/** A timeline across the stage, under a running total of the hours of `activity`. */
export const DutyTimeline = defineComponent<
  TimelineProps & { activity: Segment[0]; totalLabel: string }
>((props) => [
  Statistic({
    x: 640,
    y: 70,
    value: formatDuration(sumActivityHours(props.segments, props.activity, props.progress)),
    label: props.totalLabel,
  }),
  Timeline({ ...props, x: 100, y: 340 }),
]);

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Bars for consecutive days from Monday. */
export function buildWeekBars(values: number[], getColor: (value: number) => Color): Bar[] {
  return values.map((value, index) => ({
    label: WEEKDAYS[index] ?? '',
    value,
    color: getColor(value),
  }));
}

/** 24 hours on a ring of radius 190, clockwise from the top. */
export const DayRing = defineComponent<{ segments: Segment[]; progress: number }>(
  ({ segments, progress }) => {
    const filledDegrees = 360 * progress;
    let nextDegrees = 0;
    return [
      Circle(0, 0, 190, { stroke: 'border', lineWidth: 90 }),
      segments.map(([activity, hours]) => {
        const startDegrees = nextDegrees;
        nextDegrees += hours * 15;
        const middleDegrees = (startDegrees + nextDegrees) / 2;
        const { color, icon } = ACTIVITIES[activity];
        return [
          filledDegrees > startDegrees &&
            Arc(190, startDegrees, Math.min(nextDegrees, filledDegrees), color, 90),
          filledDegrees > middleDegrees + 10 &&
            Icon(icon, ...getPolarPoint(190, middleDegrees), 58, getContrastColor(color)),
        ];
      }),
      Repeat(24, (hour) =>
        Line([getPolarPoint(122, hour * 15), getPolarPoint(134, hour * 15)], 'steel', 4),
      ),
      Line([getPolarPoint(140, filledDegrees), getPolarPoint(244, filledDegrees)], 'amber', 10),
      Text('24 h', 0, 0, { size: 68 }),
    ];
  },
);
