import type { Color } from './palette';

export type Point = readonly [x: number, y: number];

export interface PathStyle {
  fill?: Color;
  stroke?: Color;
  lineWidth?: number;
  dash?: number[];
  dashOffset?: number;
  lineCap?: 'round' | 'butt';
}

export interface TextStyle {
  size?: number;
  color?: Color;
  align?: 'left' | 'center' | 'right';
  weight?: 500 | 700;
}

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Clockwise, in degrees. */
  rotation?: number;
  isMirrored?: boolean;
  opacity?: number;
  /** Scene time in seconds at which the group fades in. */
  enter?: number;
  /** Scene time in seconds at which the group fades out. */
  exit?: number;
  /** SVG path data in the group's coordinates. */
  clip?: string;
}

export interface PathNode extends PathStyle {
  kind: 'path';
  data: string;
}

export interface TextNode extends Required<TextStyle> {
  kind: 'text';
  text: string;
  x: number;
  y: number;
}

export interface GroupNode extends Placement {
  kind: 'group';
  children: SceneNode[];
}

/** A frame is a tree of plain data, so that it can be compared and checked before it is painted. */
export type SceneNode = PathNode | TextNode | GroupNode;

/** Nested lists are flattened; `false` and `undefined` are skipped. */
export type Children = SceneNode | false | undefined | readonly Children[];

function flattenChildren(children: Children): SceneNode[] {
  if (!children) return [];
  return 'kind' in children ? [children] : children.flatMap(flattenChildren);
}

export function Group(placement: Placement, children: Children): GroupNode {
  const { x, y, scale, rotation, isMirrored, opacity, enter, exit, clip } = placement;
  const nodes = flattenChildren(children);
  return {
    kind: 'group',
    x,
    y,
    scale,
    rotation,
    isMirrored,
    opacity,
    enter,
    exit,
    clip,
    children: nodes,
  };
}

/** Returns a component that draws about its own origin and also accepts a `Placement`. */
export function defineComponent<Props = object>(build: (props: Props & Placement) => Children) {
  return (props: Props & Placement): GroupNode => Group(props, build(props));
}
