import {
  Mesh,
  MeshBasicMaterial,
  PlaneGeometry,
  Sprite,
  SpriteMaterial,
  type Texture,
} from 'three';
import { RENDER_ORDER } from './materials';
import { getTexture } from './textures/painter';

function getGlowTexture(colour: string): Texture {
  return getTexture(`glow ${colour}`, 64, 64, (painter) => {
    const gradient = painter.context.createRadialGradient(32, 32, 0, 32, 32, 31);
    const stops = [
      [0, '#fff6e8'],
      [0.2, colour],
      [0.36, `${colour}e0`],
      [0.55, `${colour}48`],
      [1, `${colour}00`],
    ] as const;
    for (const [position, stopColour] of stops) gradient.addColorStop(position, stopColour);
    painter.fillBackground(gradient);
  });
}

/** A camera-facing halo for a lit lamp. `colour` is `#rrggbb`. */
export function createGlow(colour: string, diameter: number): Sprite {
  const glow = new Sprite(new SpriteMaterial({ map: getGlowTexture(colour), depthWrite: false }));
  glow.scale.setScalar(diameter);
  glow.renderOrder = RENDER_ORDER.glow;
  return glow;
}

/** A soft-edged patch of `colour` on the ground: a contact shadow or a lamp's reflection. */
export function createGroundPatch(
  colour: string,
  width: number,
  length: number,
  opacity: number,
): Mesh<PlaneGeometry, MeshBasicMaterial> {
  const alphaMap = getTexture('groundPatch', 64, 64, (painter) => {
    painter.fillBackground('#000');
    painter.context.filter = 'blur(5px)';
    painter.fillBox('#fff', 12, 11, 40, 42, 8);
  });
  const patch = new Mesh(
    new PlaneGeometry(width, length).rotateX(-Math.PI / 2).translate(0, 0.025, 0),
    new MeshBasicMaterial({
      alphaMap,
      color: colour,
      transparent: true,
      opacity,
      depthWrite: false,
    }),
  );
  patch.renderOrder = RENDER_ORDER.decal;
  return patch;
}
