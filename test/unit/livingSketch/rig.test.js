import { range, sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawFlower, drawHouse, drawSailingBoat } from '../../../dev/handwriting/sketches.js';
import { getInkRect } from '../../../src/animation/effects/inkGroups.js';
import { buildRig } from '../../../src/animation/livingSketch/buildRig.js';
import { fitSketch } from '../../../src/animation/livingSketch/fitSketch.js';
import { applyPose, getPoses } from '../../../src/animation/livingSketch/poses.js';
import { getInkBounds, getSegmentLength } from '../../../src/ink/strokeGeometry.js';

const MAX_SPRITE_COUNT = 56;
const BOAT = { hull: 0, mast: 1, mainsail: 2, wave: 5, bird: 7 };
const FLOWER_STEM = 7;
const HOUSE_SMOKE = 7;

const createStrokes = (pointLists) => pointLists.map((points, id) => ({ id, points }));
const createRig = (pointLists, maxSpriteCount = MAX_SPRITE_COUNT) =>
  buildRig(createStrokes(pointLists), maxSpriteCount);
const findSprites = (rig, strokeId) => rig.filter(({ strokes }) => strokes.some(({ id }) => id === strokeId));
const listPoints = ({ strokes }) => strokes.flatMap(({ points }) => points);
const sampleLoop = (rig) => range(60).map((step) => getPoses(rig, { loopProgress: step / 60, intensity: 1 }));
const createCircle = (x, y, radius) =>
  range(25).map((step) => [x + radius * Math.cos(step * Math.PI / 12), y + radius * Math.sin(step * Math.PI / 12)]);

const coordinateArbitrary = fc.integer({ min: 0, max: 900 });
const pointArbitrary = fc.tuple(coordinateArbitrary, coordinateArbitrary);
const strokeArbitrary = fc
  .tuple(pointArbitrary, fc.array(pointArbitrary, { minLength: 1, maxLength: 5 }), fc.constantFrom(0, 0.03, 0.2, 1))
  .map(([[left, top], offsets, scale]) => offsets.map(([x, y]) => [left + x * scale, top + y * scale, 0.5]));
const sketchArbitrary = fc.array(strokeArbitrary, { maxLength: 30, size: 'max' });

describe('motion by shape and position', () => {
  const face = [createCircle(200, 200, 150), createCircle(150, 160, 12), createCircle(250, 160, 12)];
  const twoStrokeBird = [[[0, 20], [25, 0], [50, 25]], [[100, 20], [75, 0], [50, 25]]];

  test.each([
    ['a wave', 'roll', drawSailingBoat(), BOAT.wave],
    ['a hull', 'bob', drawSailingBoat(), BOAT.hull],
    ['a sail', 'stretchX', drawSailingBoat(), BOAT.mainsail],
    ['a bird', 'flap', drawSailingBoat(), BOAT.bird],
    ['a bird of two strokes', 'flap', twoStrokeBird, 0],
    ['a stem', 'bend', drawFlower(), FLOWER_STEM],
    ['smoke', 'drift', drawHouse(), HOUSE_SMOKE],
    ['a lone outline', 'ripple', [createCircle(200, 200, 150)], 0],
    ['an eye', 'blink', face, 1],
  ])('%s gets the motion "%s"', (_name, expectedKind, pointLists, strokeId) => {
    expect(findSprites(createRig(pointLists), strokeId)[0].motion.kind).toBe(expectedKind);
  });

  test('smoke follows the part that it touches', () => {
    const rig = createRig(drawHouse());
    expect(findSprites(rig, HOUSE_SMOKE)[0].parentIndex).not.toBeNull();
  });

  test('a mast is a child of its hull', () => {
    const rig = createRig(drawSailingBoat());
    expect(findSprites(rig, BOAT.mast)[0].parentIndex).toBe(findSprites(rig, BOAT.hull)[0].index);
  });
});

test.each([
  ['boat', drawSailingBoat()],
  ['flower', drawFlower()],
  ['house', drawHouse()],
])('touching lines of the %s stay within 6 px of each other', (_name, pointLists) => {
  const rig = createRig(pointLists);
  const samples = rig.flatMap((sprite) => listPoints(sprite).map((point) => ({ index: sprite.index, point })));
  const contacts = samples.flatMap((first) => samples
    .filter((second) => first.index < second.index && getSegmentLength(first.point, second.point) < 2)
    .map((second) => ({ point: first.point, indexes: [first.index, second.index] })));
  const gaps = sampleLoop(rig).map((poses) => Math.max(
    ...contacts.map(({ point, indexes }) =>
      getSegmentLength(...indexes.map((index) => applyPose(poses[index], point)))),
  ));
  expect(contacts.length).toBeGreaterThan(0);
  expect(Math.max(...gaps)).toBeLessThan(6);
});

describe('any sketch', () => {
  test('keeps every point', () => {
    fc.assert(fc.property(sketchArbitrary, fc.constantFrom(4, 18), (pointLists, maxSpriteCount) => {
      expect(uniq(createRig(pointLists, maxSpriteCount).flatMap(listPoints))).toHaveLength(pointLists.flat().length);
    }));
  });

  test('stays within the sprite limit', () => {
    fc.assert(fc.property(sketchArbitrary, fc.integer({ min: 4, max: 56 }), (pointLists, maxSpriteCount) => {
      expect(createRig(pointLists, maxSpriteCount).length).toBeLessThanOrEqual(maxSpriteCount);
    }));
  });

  test('is at rest when the intensity is 0', () => {
    fc.assert(fc.property(sketchArbitrary, pointArbitrary, (pointLists, point) => {
      for (const pose of getPoses(createRig(pointLists), { loopProgress: 0.3, intensity: 0 })) {
        expect(getSegmentLength(applyPose(pose, point), point)).toBeCloseTo(0);
      }
    }));
  });

  test('ends its loop in the starting pose', () => {
    fc.assert(fc.property(sketchArbitrary, pointArbitrary, (pointLists, point) => {
      const rig = createRig(pointLists);
      const [startPoses, endPoses] = [0, 1].map((loopProgress) => getPoses(rig, { loopProgress, intensity: 1 }));
      startPoses.forEach((pose, index) => {
        expect(getSegmentLength(applyPose(pose, point), applyPose(endPoses[index], point))).toBeCloseTo(0);
      });
    }));
  });

  test('fits inside the box', () => {
    fc.assert(fc.property(sketchArbitrary, (pointLists) => {
      const { minX, minY, maxX, maxY } = getInkBounds(fitSketch(createStrokes(pointLists), 200, 120).strokes);
      expect(Math.min(minX, minY, 200 - maxX, 120 - maxY)).toBeGreaterThan(0);
    }));
  });
});

test('the sprites of a large, retraced sketch have less area than a tablet page', () => {
  const rig = createRig(range(35).flatMap((seed) => drawSailingBoat({ size: 660, seed })));
  const rects = rig.map(({ strokes }) => getInkRect(strokes));
  expect(sumBy(rects, ({ width, height }) => width * height)).toBeLessThan(1194 * 834);
});
