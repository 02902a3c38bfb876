import {
  Color,
  Group,
  Mesh,
  MeshBasicMaterial,
  OrthographicCamera,
  PlaneGeometry,
  Scene,
  type Texture,
} from 'three';
import { createRange } from '../script/keyframes';
import { Random } from '../script/random';
import { getTexture, type Painter } from './textures/painter';
import type { Weather } from './weather';

// The overlay's coordinates are 16 by 9 with the origin at the bottom left.
const WIDTH = 16;
const HEIGHT = 9;
const DASHBOARD_HEIGHT = 1;
const WIPER_PERIOD_SECONDS = 3.2;
const WIPER_SWEEP_SECONDS = 1.3;
const WIPER_PIVOT = { x: 11.5, y: -1.2 };
const WIPER_PARKED_ANGLE = 1.5;
const WIPER_SWEEP_ANGLE = 1.95;

function paintDashboard(painter: Painter): void {
  const { context } = painter;
  painter.fillEllipse('#0d0e10', 700, 150, 1150, 112);
  painter.fillEllipse(painter.createGradient(44, 100, '#43474d', '#272a2e'), 700, 156, 1150, 112);
  for (const left of [170, 390, 1230]) {
    for (const x of createRange(left, left + 150, 12))
      painter.fillBox('#121315', x, 72 + Math.abs(x - 700) * 0.02, 7, 9, 2);
  }
  painter.fillBox('#101113', 590, 22, 420, 130, 58);
  painter.fillBox(painter.createGradient(24, 70, '#4b4f56', '#1c1e21'), 594, 24, 412, 130, 56);
  painter.fillBox('#0b0c0d', 622, 50, 356, 100, 36);
  for (const x of [720, 880]) {
    painter.fillEllipse('#7d838a', x, 106, 44);
    painter.fillEllipse('#121417', x, 106, 41);
  }
  context.beginPath();
  context.ellipse(800, 232, 330, 150, 0, Math.PI, 0);
  Object.assign(context, {
    lineWidth: 30,
    strokeStyle: painter.createGradient(66, 100, '#3a3c40', '#111214'),
  });
  context.stroke();
}

function getDropTexture(): Texture {
  return getTexture('raindrop', 32, 32, (painter) => {
    painter.context.filter = 'blur(1.5px)';
    painter.fillEllipse(
      painter.createGradient(4, 28, '#39414a70', '#aab2ba30', '#f0f4f8b0'),
      16,
      16,
      11,
      12,
    );
  });
}

function createQuad(
  width: number,
  height: number,
  parameters: ConstructorParameters<typeof MeshBasicMaterial>[0],
): Mesh {
  return new Mesh(
    new PlaneGeometry(width, height),
    new MeshBasicMaterial({ transparent: true, depthTest: false, ...parameters }),
  );
}

/** Falling rain, drops on the windscreen, and the wiper that clears them. */
function addRain(scene: Scene): (time: number) => void {
  const random = new Random('rain');
  const streaks = createRange(0, 70).map(() =>
    createQuad(0.016, random.getFloat(0.4, 0.9), { color: '#dfe5ea', opacity: 0.2 }),
  );
  const drops = createRange(0, 70).map(() => createQuad(0.13, 0.15, { map: getDropTexture() }));
  const wiper = new Group();
  wiper.position.set(WIPER_PIVOT.x, WIPER_PIVOT.y, 0);
  wiper.add(
    createQuad(0.07, 7, { color: '#141517' }).translateY(3.5),
    createQuad(0.11, 5.6, { color: '#141517' }).translateY(6.6).translateX(0.08),
  );
  scene.add(...streaks, ...drops, wiper);

  return (time) => {
    const frameRandom = new Random(time.toFixed(2));
    for (const streak of streaks) {
      streak.position.set(frameRandom.getFloat(0, WIDTH), frameRandom.getFloat(0, HEIGHT), 0);
      streak.rotation.z = (streak.position.x - WIDTH / 2) * 0.04;
    }
    const sweepRatio = Math.min(1, (time % WIPER_PERIOD_SECONDS) / WIPER_SWEEP_SECONDS);
    wiper.rotation.z = WIPER_PARKED_ANGLE - WIPER_SWEEP_ANGLE * Math.sin(sweepRatio * Math.PI) ** 2;
    drops.forEach((drop, index) => {
      // A drop's life restarts at about the time that the blade passes its column.
      const x = ((index + 0.5) / drops.length) * WIDTH;
      const cycle =
        (time - (0.1 + (0.4 * x) / WIDTH) * WIPER_SWEEP_SECONDS) / WIPER_PERIOD_SECONDS + 1;
      const dropRandom = new Random(`${index} ${Math.floor(cycle)}`);
      drop.position.set(x, dropRandom.getFloat(1, HEIGHT), 0);
      drop.scale.setScalar(dropRandom.getFloat(0.5, 1.3));
      drop.visible = cycle % 1 > dropRandom.getFloat(0.15, 1);
    });
  };
}

/** The driver's own surroundings, drawn over the scene. */
export class Cab {
  readonly scene = new Scene();
  readonly camera = new OrthographicCamera(0, WIDTH, HEIGHT, 0, -1, 1);
  private readonly updateRain?: (time: number) => void;

  constructor(weather: Weather) {
    if (weather.isWet) this.updateRain = addRain(this.scene);
    const map = getTexture('dashboard', 1600, 100, paintDashboard);
    map.repeat.y = 0.98;
    map.offset.y = 0.01;
    const dashboard = createQuad(WIDTH, DASHBOARD_HEIGHT, {
      map,
      color: new Color().setScalar(weather.isDark ? 0.6 : 1),
    });
    dashboard.position.set(WIDTH / 2, DASHBOARD_HEIGHT / 2, 0);
    dashboard.renderOrder = 1;
    this.scene.add(dashboard);
  }

  update(time: number): void {
    this.updateRain?.(time);
  }
}
