import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { GroupNode, PathNode, SceneNode, TextNode } from './nodes';
import { PALETTE } from './palette';
import { getFont } from './text';

/** Half of Inter's cap height, in ems: centres capitals and digits on a text node's `y`. */
const BASELINE_OFFSET = 0.364;

export function applyTransform(context: SKRSContext2D, group: GroupNode): void {
  const { x = 0, y = 0, scale = 1, rotation = 0 } = group;
  context.translate(x, y);
  context.rotate((rotation * Math.PI) / 180);
  context.scale(group.isMirrored ? -scale : scale, scale);
}

function paintPath(context: SKRSContext2D, node: PathNode): void {
  const path = new Path2D(node.data);
  if (node.fill) {
    context.fillStyle = PALETTE[node.fill];
    context.fill(path);
  }
  if (node.stroke) {
    context.strokeStyle = PALETTE[node.stroke];
    context.lineWidth = node.lineWidth ?? 4;
    context.lineCap = node.lineCap ?? 'round';
    context.lineJoin = 'round';
    context.setLineDash(node.dash ?? []);
    context.lineDashOffset = node.dashOffset ?? 0;
    context.stroke(path);
  }
}

function paintText(context: SKRSContext2D, node: TextNode): void {
  context.font = getFont(node.size, node.weight);
  context.fillStyle = PALETTE[node.color];
  context.textAlign = node.align;
  context.fillText(node.text, node.x, node.y + node.size * BASELINE_OFFSET);
}

/** Paints a tree whose `enter` and `exit` times are already resolved to opacity. */
export function paintNode(context: SKRSContext2D, node: SceneNode, opacity = 1): void {
  if (node.kind !== 'group') {
    context.globalAlpha = opacity;
    return node.kind === 'path' ? paintPath(context, node) : paintText(context, node);
  }
  if (node.scale === 0) return;
  context.save();
  applyTransform(context, node);
  if (node.clip) context.clip(new Path2D(node.clip));
  for (const child of node.children) paintNode(context, child, opacity * (node.opacity ?? 1));
  context.restore();
}
