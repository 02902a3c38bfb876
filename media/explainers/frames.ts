import { createClock } from './engine/clock';
import { FRAME_HEIGHT, FRAME_WIDTH, STAGE_HEIGHT } from './engine/dimensions';
import { findLayoutProblems } from './engine/layoutCheck';
import type { SceneNode } from './engine/nodes';
import { scheduleScenes, type ScheduledScene, type VideoScript } from './engine/script';
import { wrapText } from './engine/text';
import { BusSide, Group, Line, Rect, Text } from './kit';

const FADE_SECONDS = 0.3;
const ENTRANCE_RISE = 14;
const CAPTION_SIZE = 44;
const CAPTION_MAX_WIDTH = 1220;

function resolveFades(node: SceneNode, seconds: number): SceneNode {
  if (node.kind !== 'group') return node;
  const { getProgress } = createClock(seconds);
  const { enter = -1, exit = Number.MAX_SAFE_INTEGER } = node;
  const entrance = getProgress(enter, enter + FADE_SECONDS);
  const visibility = seconds < exit ? entrance : 1 - getProgress(exit, exit + FADE_SECONDS);
  const opacity = (node.opacity ?? 1) * visibility;
  if (opacity === 0) return Group({}, []);
  const children = node.children.map((child) => resolveFades(child, seconds));
  return { ...node, opacity, y: (node.y ?? 0) + (1 - entrance) * ENTRANCE_RISE, children };
}

/** The scene's drawing without its caption. `seconds` defaults to the end of the scene. */
export function composeStage(
  scene: ScheduledScene,
  seconds = (scene.endMs - scene.startMs) / 1000,
): SceneNode {
  const background = Rect(0, 0, FRAME_WIDTH, FRAME_HEIGHT, 'background');
  const clip = `M0 0H${FRAME_WIDTH}V${STAGE_HEIGHT}H0Z`;
  return resolveFades(Group({ clip }, [background, scene.draw(createClock(seconds))]), seconds);
}

function BottomBand(lines: string[], color: 'white' | 'amber', size: number, weight: 500 | 700) {
  const centerY = (STAGE_HEIGHT + FRAME_HEIGHT) / 2;
  return [
    Rect(0, STAGE_HEIGHT, FRAME_WIDTH, FRAME_HEIGHT - STAGE_HEIGHT, 'ink'),
    Text(lines.join('\n'), FRAME_WIDTH / 2, centerY, { size, weight, color }),
  ];
}

export function composeCaption(caption: string): SceneNode {
  const lines = wrapText(caption, CAPTION_SIZE, 500, CAPTION_MAX_WIDTH);
  return Group({}, BottomBand(lines, 'white', CAPTION_SIZE, 500));
}

export function composeTitle(title: string, seconds: number): SceneNode {
  const x = createClock(seconds + 0.6).tweenValue(900, 640, 0, 1.8);
  return Group({}, [
    Rect(0, 0, FRAME_WIDTH, FRAME_HEIGHT, 'mint'),
    Line(
      [
        [200, 484],
        [1080, 484],
      ],
      'steel',
      8,
    ),
    BusSide({ x, y: 480, scale: 1.3 }),
    Text('Nearside', FRAME_WIDTH / 2, 96, { size: 44, color: 'teal' }),
    BottomBand([title], 'amber', 60, 700),
  ]);
}

/** Checks the last frame of each scene, where every label has reached its position. */
export function findScriptProblems(script: VideoScript): string[] {
  return scheduleScenes(script).scenes.flatMap((scene, index) =>
    findLayoutProblems(composeStage(scene)).map(
      (problem) => `${script.topicId}, scene ${index}: ${problem}`,
    ),
  );
}
