import * as mdi from '@mdi/js';
import { MIN_LABEL_SIZE } from '../engine/dimensions';
import {
  Group,
  type Children,
  type PathNode,
  type PathStyle,
  type Point,
  type TextNode,
  type TextStyle,
} from '../engine/nodes';
import type { Color } from '../engine/palette';

export type IconName = Exclude<keyof typeof mdi, 'default'>;
type Paint = Color | PathStyle;

const LINE_HEIGHT = 1.22;

export function Shape(data: string, paint: Paint): PathNode {
  return { kind: 'path', data, ...(typeof paint === 'string' ? { fill: paint } : paint) };
}

export function Stroke(data: string, stroke: Color, lineWidth = 4, dash?: number[]): PathNode {
  return Shape(data, { stroke, lineWidth, dash, lineCap: dash ? 'butt' : 'round' });
}

export function Line(points: readonly Point[], stroke: Color, lineWidth = 4, dash?: number[]) {
  return Stroke(`M${points.map((point) => point.join(' ')).join('L')}`, stroke, lineWidth, dash);
}

export function getRectPath(x: number, y: number, width: number, height: number, radius = 0) {
  const r = Math.max(0, Math.min(radius, width / 2, height / 2));
  const [right, bottom, arc] = [x + width, y + height, `A${r} ${r} 0 0 1`];
  return `M${x + r} ${y}H${right - r}${arc} ${right} ${y + r}V${bottom - r}${arc} ${right - r} ${bottom}H${x + r}${arc} ${x} ${bottom - r}V${y + r}${arc} ${x + r} ${y}Z`;
}

export function Rect(
  x: number,
  y: number,
  width: number,
  height: number,
  paint: Paint,
  radius = 0,
) {
  return Shape(getRectPath(x, y, width, height, radius), paint);
}

export function Circle(x: number, y: number, radius: number, paint: Paint) {
  return Rect(x - radius, y - radius, radius * 2, radius * 2, paint, radius);
}

/** The point at `degrees` clockwise from straight up. */
export function getPolarPoint(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

function getArcPath(radius: number, startDegrees: number, endDegrees: number): string {
  // Two halves, because a single SVG arc cannot describe a full circle.
  const arcs = [(startDegrees + endDegrees) / 2, endDegrees].map(
    (degrees) => `A${radius} ${radius} 0 0 1 ${getPolarPoint(radius, degrees).join(' ')}`,
  );
  return `M${getPolarPoint(radius, startDegrees).join(' ')}${arcs.join('')}`;
}

export function Arc(
  radius: number,
  startDegrees: number,
  endDegrees: number,
  stroke: Color,
  lineWidth: number,
) {
  return Shape(getArcPath(radius, startDegrees, endDegrees), {
    stroke,
    lineWidth,
    lineCap: 'butt',
  });
}

export function Sector(radius: number, startDegrees: number, endDegrees: number, fill: Color) {
  return Shape(`${getArcPath(radius, startDegrees, endDegrees)}L0 0Z`, fill);
}

/** One or more lines, separated by `\n` and centred vertically on `y`. */
export function Text(text: string, x: number, y: number, style: TextStyle = {}): TextNode[] {
  const { size = MIN_LABEL_SIZE, color = 'ink', align = 'center', weight = 700 } = style;
  return text.split('\n').map((line, index, lines) => {
    const lineY = y + (index - (lines.length - 1) / 2) * size * LINE_HEIGHT;
    return { kind: 'text', text: line, x, y: lineY, size, color, align, weight };
  });
}

/** A Material Design icon, centred on `x`, `y`. */
export function Icon(name: IconName, x: number, y: number, size: number, color: Color) {
  return Group({ x: x - size / 2, y: y - size / 2, scale: size / 24 }, Shape(mdi[name], color));
}

export function Repeat(count: number, build: (index: number) => Children): Children {
  return Array.from({ length: count }, (_, index) => build(index));
}
