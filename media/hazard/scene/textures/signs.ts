import { mdiBus, mdiHorseHuman, mdiWalk } from '@mdi/js';
import type { Texture } from 'three';
import type { SignName } from '../../script/clip';
import { LEFT, RIGHT, type Side } from '../../script/route';
import { getTexture, type Painter } from './painter';

const RED = '#c8201e';
const WHITE = '#f4f4f0';
const BLACK = '#111';
const BLUE = '#1559b0';
const CELL_SIZE = 128;

type SignPainter = (painter: Painter) => void;

function paintIcon(
  painter: Painter,
  path: string,
  x: number,
  y: number,
  size: number,
  isMirrored = false,
): void {
  painter.drawTranslated(x, y, () => {
    painter.context.scale((isMirrored ? -size : size) / 24, size / 24);
    painter.context.translate(-12, -12);
    painter.context.fillStyle = BLACK;
    painter.context.fill(new Path2D(path));
  });
}

const createLimitSign =
  (limit: string): SignPainter =>
  (painter) => {
    painter.fillEllipse(RED, 0, 0, 62);
    painter.fillEllipse(WHITE, 0, 0, 48);
    painter.fillText(BLACK, limit, [0, 22], 62, 80);
  };

const createWarningSign =
  (paintSymbol: SignPainter): SignPainter =>
  (painter) => {
    painter.fillPolygon(RED, [
      [0, -54],
      [63, 56],
      [-63, 56],
    ]);
    painter.fillPolygon(WHITE, [
      [0, -32],
      [44, 45],
      [-44, 45],
    ]);
    paintSymbol(painter);
  };

const createBendSign = (side: Side) =>
  createWarningSign((painter) => {
    painter.strokeLine(BLACK, 9, [
      [-6 * side, 41],
      [-6 * side, 18],
      [-2 * side, 9],
      [10 * side, 2],
    ]);
    painter.fillPolygon(BLACK, [
      [7 * side, -3],
      [16 * side, -1],
      [12 * side, 7],
    ]);
  });

const createSideRoadSign = (side: Side) =>
  createWarningSign((painter) => {
    painter.fillPolygon(BLACK, [
      [-6, 41],
      [-6, -4],
      [0, -12],
      [6, -4],
      [6, 41],
    ]);
    painter.strokeLine(BLACK, 6, [
      [0, 22],
      [21 * side, 22],
    ]);
  });

/** Each painter draws in a 128-unit square centred on the origin. */
const SIGN_PAINTERS: Record<SignName, SignPainter> = {
  limit20: createLimitSign('20'),
  limit30: createLimitSign('30'),
  keepRight(painter) {
    painter.fillEllipse(BLUE, 0, 0, 62);
    painter.strokeLine(WHITE, 16, [
      [-32, -32],
      [22, 22],
    ]);
    painter.fillPolygon(WHITE, [
      [35, 35],
      [35, -12],
      [-12, 35],
    ]);
  },
  bendLeft: createBendSign(LEFT),
  bendRight: createBendSign(RIGHT),
  sideRoadLeft: createSideRoadSign(LEFT),
  sideRoadRight: createSideRoadSign(RIGHT),
  children: createWarningSign((painter) => {
    paintIcon(painter, mdiWalk, -6, 17, 50, true);
    paintIcon(painter, mdiWalk, 16, 25, 35, true);
  }),
  horses: createWarningSign((painter) => paintIcon(painter, mdiHorseHuman, 0, 19, 50, true)),
  roadWorks: createWarningSign((painter) => {
    painter.fillEllipse(BLACK, 3, -3, 5);
    painter.strokeLine(BLACK, 7, [
      [-20, 41],
      [-12, 18],
      [-2, 4],
    ]);
    painter.strokeLine(BLACK, 5, [
      [-12, 18],
      [-3, 28],
      [-5, 41],
    ]);
    painter.strokeLine(BLACK, 4, [
      [-2, 5],
      [3, 20],
      [16, 31],
    ]);
    painter.fillPolygon(BLACK, [
      [6, 41],
      [20, 25],
      [34, 41],
    ]);
  }),
  parking(painter) {
    painter.fillBox(BLUE, -56, -56, 112, 112, 8);
    painter.fillText(WHITE, 'P', [0, 36], 100, 90);
  },
  busStop(painter) {
    painter.fillBox(WHITE, -52, -62, 104, 124);
    paintIcon(painter, mdiBus, 0, -30, 54);
    painter.fillText(BLACK, 'Bus Stop', [0, 20], 23, 96);
    painter.fillBox(RED, -52, 30, 104, 32);
    painter.fillText(WHITE, '12  38', [0, 55], 24, 96);
  },
};

export const SIGN_NAMES = Object.keys(SIGN_PAINTERS) as SignName[];

/** One column for each of `SIGN_NAMES`. */
export function getSignTexture(): Texture {
  return getTexture('signs', CELL_SIZE * SIGN_NAMES.length, CELL_SIZE, (painter) => {
    SIGN_NAMES.forEach((name, index) =>
      painter.drawTranslated((index + 0.5) * CELL_SIZE, CELL_SIZE / 2, () =>
        SIGN_PAINTERS[name](painter),
      ),
    );
  });
}

export function getPatrolSignTexture(): Texture {
  return getTexture('patrolSign', CELL_SIZE, CELL_SIZE, (painter) => {
    painter.fillBackground(RED);
    painter.fillEllipse('#f0e62a', 64, 64, 50);
    painter.fillText(BLACK, 'STOP', [64, 56], 30, 80);
    paintIcon(painter, mdiWalk, 56, 84, 44, true);
    paintIcon(painter, mdiWalk, 76, 89, 32, true);
  });
}
