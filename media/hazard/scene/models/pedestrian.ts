import { Group, MathUtils } from 'three';
import { ACTOR_SIZES } from '../../script/actors';
import { sampleEased } from '../../script/keyframes';
import { createGroundPatch } from '../glow';
import { ACCESSORY_MODELS } from './accessories';
import { applyGestures, createFigure, poseArm, STANDING_HIP_HEIGHT } from './figure';
import type { Model, ModelContext } from './parts';

const { lerp, smoothstep } = MathUtils;
/** Metres per gait cycle for an adult. */
const STRIDE_LENGTH = 1.55;
const SEATED_HIP_HEIGHT = 0.6;

export function createPedestrian(context: ModelContext): Model {
  const { actor, random } = context;
  const scale = ACTOR_SIZES[actor.model].height / ACTOR_SIZES.adult.height;
  const root = new Group();
  const figure = createFigure(context);
  root.add(figure.pelvis, createGroundPatch('#000', 0.85, 0.95, 0.35));
  root.scale.setScalar(scale);
  // A child's head is larger in proportion.
  figure.head.scale.setScalar(scale ** -0.7);
  const accessory = actor.accessory && ACCESSORY_MODELS[actor.accessory];
  accessory?.attach?.(root, figure, context);
  const updateAccessory = accessory?.attachAnimated?.(root, context);
  const phaseShift = random.getFloat(0, 6);

  return {
    root,
    animate({ time, odometer, speed }) {
      // Deriving the phase from the odometer keeps the feet from sliding.
      const phase = (odometer / (STRIDE_LENGTH * scale)) * 2 * Math.PI + phaseShift;
      const walking = smoothstep(Math.abs(speed), 0.05, 0.8);
      const running = smoothstep(speed / scale, 1.55, 1.95);
      const crouch = sampleEased(actor.crouch, time);
      const bounce = lerp(0.018, -0.04, running) * walking * Math.cos(2 * phase);
      figure.pelvis.position.y = lerp(STANDING_HIP_HEIGHT + bounce, SEATED_HIP_HEIGHT, crouch);
      const idleSway = 0.06 * Math.sin(time * 0.7 + phaseShift) * (1 - walking);
      const lean = 0.04 * walking + 0.2 * running + 0.6 * Math.sin(crouch * Math.PI);
      figure.torso.rotation.set(-lean, 0.08 * walking * Math.sin(phase) + idleSway, 0);
      for (const limbs of figure.limbs) {
        const limbPhase = phase + (limbs.side * Math.PI) / 2;
        const swing = Math.sin(limbPhase) * walking;
        const lift = Math.max(0, Math.cos(limbPhase + 0.45)) ** 2 * walking;
        limbs.hip.rotation.x = lerp(
          0.13 * walking + lerp(0.35, 0.68, running) * swing,
          1.3,
          crouch,
        );
        limbs.knee.rotation.x = lerp(
          -0.06 - 0.3 * running - lerp(0.95, 1.4, running) * lift,
          -1.1,
          crouch,
        );
        limbs.ankle.rotation.x = 0.12 * swing;
        poseArm(limbs, -lerp(0.33, 0.75, running) * swing, lerp(0.3, 1.45, running) - 0.17 * swing);
      }
      accessory?.applyPose?.(figure);
      updateAccessory?.(time);
      applyGestures(figure, context, time);
    },
  };
}
