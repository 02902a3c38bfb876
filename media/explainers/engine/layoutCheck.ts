import { createCanvas } from '@napi-rs/canvas';
import { FRAME_WIDTH, MIN_LABEL_SIZE, STAGE_HEIGHT } from './dimensions';
import type { SceneNode } from './nodes';
import { applyTransform } from './painter';
import { measureText } from './text';

interface LabelBounds {
  text: string;
  size: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const MARGIN = 16;
const ALIGN_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const context = createCanvas(1, 1).getContext('2d');

function collectLabels(node: SceneNode): LabelBounds[] {
  if (node.kind === 'path') return [];
  if (node.kind === 'group') {
    context.save();
    applyTransform(context, node);
    const labels = node.children.flatMap(collectLabels);
    context.restore();
    return labels;
  }
  const { a, b, c, d, e, f } = context.getTransform();
  const size = Math.round(node.size * Math.hypot(a, b));
  const width = measureText(node.text, size, node.weight);
  const left = a * node.x + c * node.y + e - width * ALIGN_FRACTIONS[node.align];
  const top = b * node.x + d * node.y + f - size / 2;
  return [{ text: node.text, size, left, right: left + width, top, bottom: top + size }];
}

function isOverlapping(first: LabelBounds, second: LabelBounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function isInsideStage({ left, right, top, bottom }: LabelBounds): boolean {
  return (
    left >= MARGIN &&
    right <= FRAME_WIDTH - MARGIN &&
    top >= MARGIN &&
    bottom <= STAGE_HEIGHT - MARGIN / 2
  );
}

/** Lists the labels in `stage` that are too small, outside the stage or over another label. */
export function findLayoutProblems(stage: SceneNode): string[] {
  const labels = collectLabels(stage).filter((label) => label.text !== '');
  return labels.flatMap((label, index) => [
    ...(label.size < MIN_LABEL_SIZE
      ? [`"${label.text}" is ${label.size} px; expected at least ${MIN_LABEL_SIZE}.`]
      : []),
    ...(isInsideStage(label) ? [] : [`"${label.text}" is outside the stage margin.`]),
    ...labels
      .slice(index + 1)
      .filter((other) => isOverlapping(label, other))
      .map((other) => `"${label.text}" overlaps "${other.text}".`),
  ]);
}
