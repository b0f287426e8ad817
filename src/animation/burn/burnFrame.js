import { getProgress, lerp } from '../../utils/math.js';
import { BAND } from './assetMetrics.js';
import { FRONT_END_PROGRESS, getClipY, getInsetDistance, toSheetPoint } from './frontGeometry.js';

// Stepping by the golden ratio spreads successive cycles evenly over 0..1 without a random generator.
const GOLDEN_RATIO = 1.618034;

// Distances from the clip line to a hole, in asset units, at which each stage begins.
const HOLE_STAGES = { scorch: 480, open: 320, fullyOpen: 100 };

/** Returns the fractional index into the looping contour frames. */
export const getFramePosition = (geometry, progress, frameCount) => {
  'worklet';
  const distance = (geometry.startY - getClipY(geometry, progress)) / geometry.scale;
  return (distance / BAND.frameDistance) % frameCount;
};

/** Returns the base point, scale and opacity of a flame. `anchorYs` is the ember edge's y in each contour frame. */
export const getFlameState = (geometry, flame, anchorYs, progress) => {
  'worklet';
  const framePosition = getFramePosition(geometry, progress, anchorYs.length);
  const frameIndex = Math.floor(framePosition);
  const anchorY = lerp(anchorYs[frameIndex], anchorYs[(frameIndex + 1) % anchorYs.length], framePosition % 1);
  const base = toSheetPoint(geometry, progress, { x: flame.bandX, y: anchorY * geometry.scale });

  const cycle = progress * flame.cycleCount + flame.phase;
  const peakScale = lerp(0.8, 1.5, (Math.floor(cycle) * GOLDEN_RATIO + flame.phase) % 1);
  // The exponent makes a flame rise slowly and collapse quickly.
  const rise = Math.sin(Math.PI * (cycle % 1) ** 1.5);
  const strength = getProgress(getInsetDistance(geometry, base) / geometry.scale, -4, 24);
  return {
    x: base.x + 4 * Math.sin(cycle * 11),
    y: base.y,
    scaleX: lerp(1.15, 0.9, rise) * lerp(0.4, 1, strength),
    scaleY: lerp(0.55, peakScale, rise) * lerp(0.4, 1, strength),
    opacity: Math.min(1, strength * 3),
  };
};

/** Returns the centre, angle and opacity of a spark or ash flake, which is emitted from the front once per cycle. */
export const getParticleState = (geometry, particle, progress) => {
  'worklet';
  const cycle = progress * particle.cycleCount + particle.phase;
  const age = cycle % 1;
  const position = (particle.position + Math.floor(cycle) * GOLDEN_RATIO) % 1;
  const origin = toSheetPoint(geometry, progress - age / particle.cycleCount, {
    x: (position - 0.5) * geometry.chordLength,
    y: (BAND.charDepth / 2) * geometry.scale,
  });
  const isEmitted = getInsetDistance(geometry, origin) > 0;
  return {
    x: origin.x + particle.driftX * age + Math.sin(cycle * 9) * 16 * age,
    y: origin.y + particle.driftY * age * lerp(0.55, 1, age),
    angle: particle.phase * 2 * Math.PI + particle.spin * age,
    opacity: isEmitted ? Math.min(age / 0.05, (1 - age) / 0.3, 1 - getProgress(progress, FRONT_END_PROGRESS, 1)) : 0,
  };
};

/** Returns two 0..1 fractions. `opening` stays 0 until `scorch` is 1, when the char hides the cutout. */
export const getHoleState = (geometry, hole, progress) => {
  'worklet';
  const startDistance = (geometry.startY - hole.crossingClipY) / geometry.scale;
  // On a small sheet the front starts nearer than HOLE_STAGES.scorch, so the stages are compressed to fit.
  const compression = Math.min(1, startDistance / HOLE_STAGES.scorch);
  const distance = (getClipY(geometry, progress) - hole.crossingClipY) / geometry.scale / compression;
  return {
    scorch: getProgress(distance, HOLE_STAGES.scorch, HOLE_STAGES.open),
    opening: getProgress(distance, HOLE_STAGES.open, HOLE_STAGES.fullyOpen),
  };
};
