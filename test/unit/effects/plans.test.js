import { flattenObject } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as backdrop from '../../../src/animation/effects/backdrop.js';
import * as bloom from '../../../src/animation/effects/bloom.js';
import { getBurnProgress } from '../../../src/animation/effects/fire.js';
import * as frost from '../../../src/animation/effects/frost.js';
import * as gale from '../../../src/animation/effects/gale.js';
import * as glow from '../../../src/animation/effects/glow.js';
import * as hide from '../../../src/animation/effects/hide.js';
import { partitionStrokes } from '../../../src/animation/effects/inkGroups.js';
import * as mist from '../../../src/animation/effects/mist.js';
import * as moths from '../../../src/animation/effects/moths.js';
import * as rain from '../../../src/animation/effects/rain.js';
import * as stars from '../../../src/animation/stars/starsPoses.js';
import { PHONE_LAYOUT, TABLET_LAYOUT } from './layouts.js';

const IDENTITY_POSE = { x: 0, y: 0, angle: 0, scale: 1, scaleX: 1, scaleY: 1, opacity: 1 };
const RUN_OPTIONS = { numRuns: 25 };

const pointArbitrary = fc.tuple(fc.nat(390), fc.nat(834), fc.constant(0.5));
const strokesArbitrary = fc.array(fc.array(pointArbitrary, { minLength: 1 }), { maxLength: 120, size: 'max' })
  .map((pointLists) => pointLists.map((points, id) => ({ id, points })));
const castArbitrary = fc.record({
  strokes: fc.oneof(fc.constant([]), strokesArbitrary, strokesArbitrary.map((strokes) => strokes.slice(0, 1))),
  layout: fc.constantFrom(TABLET_LAYOUT, PHONE_LAYOUT),
  elapsedMs: fc.nat(9000),
});

const listMotions = (groups) => groups.map(({ motion }) => motion);
const listIds = (strokes) => strokes.map(({ id }) => id).sort((first, second) => first - second);
const listPoses = (layers, time) =>
  layers.flatMap(([motions, getPose]) => motions.map((motion) => getPose(motion, time)));

// A layer is [motions, getPose].
describe.each([
  ['rain', rain.createRainPlan, (plan) => [
    [plan.drops.map(({ stain }) => stain), rain.getStainPose],
    [plan.drops.map(({ trail }) => trail), rain.getTrailPose],
    [plan.drops.map(({ bead }) => bead), rain.getBeadPose],
    [plan.drops.map(({ splash }) => splash), rain.getSplashPose],
    [plan.spatters, rain.getSpatterPose],
    [plan.streakGroups, rain.getStreakPose],
  ]],
  ['glow', glow.createGlowPlan, (plan) => [[listMotions(plan.groups), glow.getLitInkPose], [plan.motes, glow.getMotePose]]],
  ['hide', hide.createHidePlan, (plan) => [[[plan.vortex], hide.getVortexPose], [plan.ripples, hide.getRipplePose]]],
  ['bloom', bloom.createBloomPlan, (plan) => [
    [listMotions(plan.plants), bloom.getPlantPose],
    [plan.petals, bloom.getPetalPose],
  ]],
  ['frost', frost.createFrostPlan, (plan) => [[plan.ferns, frost.getFernPose], [plan.crystals, frost.getCrystalPose]]],
  ['mist', mist.createMistPlan, (plan) => [[plan.fogBanks, mist.getFogBankPose], [plan.wisps, mist.getWispPose]]],
  ['moths', moths.createMothsPlan, (plan) => [[listMotions(plan.moths), moths.getMothPose]]],
  ['gale', gale.createGalePlan, (plan) => [[listMotions(plan.copies), gale.getInkCopyPose], [plan.leaves, gale.getLeafPose]]],
])('%s', (_effect, createPlan, listLayers) => {
  test('every position and pose is finite', () => {
    fc.assert(fc.property(castArbitrary, ({ strokes, layout, elapsedMs }) => {
      const layers = listLayers(createPlan(strokes, layout));
      const poses = listPoses(layers, { elapsedMs, intensity: 1, exitProgress: 0 });
      const values = Object.values(flattenObject({ poses, motions: layers.flatMap(([motions]) => motions) }));
      expect(values.filter((value) => !Number.isFinite(value))).toEqual([]);
    }), RUN_OPTIONS);
  });

  test('an exit at any time leaves no overlay visible', () => {
    fc.assert(fc.property(castArbitrary, ({ strokes, layout, elapsedMs }) => {
      const poses = listPoses(listLayers(createPlan(strokes, layout)), { elapsedMs, intensity: 0, exitProgress: 1 });
      expect(poses.filter(({ opacity }) => opacity !== 0)).toEqual([]);
    }), RUN_OPTIONS);
  });
});

test.each([
  ['hide', (strokes, layout) => hide.createHidePlan(strokes, layout).groups, hide.getSinkingInkPose],
  ['moths', (strokes, layout) => moths.createMothsPlan(strokes, layout).words, moths.getWordPose],
  ['gale', (strokes, layout) => gale.createGalePlan(strokes, layout).groups, gale.getBlownInkPose],
])('%s restores the ink after an exit at any time', (_effect, listGroups, getPose) => {
  fc.assert(fc.property(castArbitrary, ({ strokes, layout, elapsedMs }) => {
    const time = { elapsedMs, intensity: 0, exitProgress: 1 };
    const poses = listGroups(strokes, layout).map(({ motion }) => getPose(motion, time));
    for (const [key, value] of poses.flatMap(Object.entries)) {
      expect(value).toBeCloseTo(IDENTITY_POSE[key]);
    }
  }), RUN_OPTIONS);
});

test('hide leaves no ink visible once it is idle', () => {
  fc.assert(fc.property(castArbitrary, ({ strokes, layout }) => {
    const time = { elapsedMs: 9000, intensity: 1, exitProgress: 0 };
    const poses = hide.createHidePlan(strokes, layout).groups.map(({ motion }) => hide.getSinkingInkPose(motion, time));
    expect(poses.filter(({ opacity }) => opacity !== 0)).toEqual([]);
  }), RUN_OPTIONS);
});

test('moths draws every stroke exactly once', () => {
  fc.assert(fc.property(castArbitrary, ({ strokes, layout }) => {
    const { words, staticStrokes } = moths.createMothsPlan(strokes, layout);
    expect(listIds([...staticStrokes, ...words.flatMap((word) => word.strokes)])).toEqual(listIds(strokes));
  }), RUN_OPTIONS);
});

test('gale draws every stroke exactly once', () => {
  fc.assert(fc.property(castArbitrary, ({ strokes, layout }) => {
    const { groups } = gale.createGalePlan(strokes, layout);
    expect(listIds(groups.flatMap((group) => group.strokes))).toEqual(listIds(strokes));
  }), RUN_OPTIONS);
});

describe.each([
  ['a backdrop', backdrop.getBackdropPose],
  ['the base colour of a backdrop', backdrop.getBaseColorPose],
  ['the darkness of stars', stars.getDarknessPose],
  ['the sky of stars', stars.getSkyPose],
])('%s', (_layer, getPose) => {
  test('is invisible in the first frame', () => {
    expect(getPose({}, { elapsedMs: 0, intensity: 0, exitProgress: 0 }).opacity).toBe(0);
  });

  test('is invisible after an exit at any time', () => {
    fc.assert(fc.property(fc.nat(10_000), (elapsedMs) => {
      expect(getPose({}, { elapsedMs, intensity: 0, exitProgress: 1 }).opacity).toBe(0);
    }), RUN_OPTIONS);
  });
});

test('fire burns the whole sheet after an early exit', () => {
  expect(getBurnProgress(1000, 1)).toBe(1);
});

test('partitionStrokes puts every stroke in exactly one group', () => {
  fc.assert(fc.property(strokesArbitrary, fc.integer({ min: 1, max: 80 }), (strokes, maxGroupCount) => {
    expect(listIds(partitionStrokes(strokes, maxGroupCount).flat())).toEqual(listIds(strokes));
  }));
});

test('partitionStrokes fills as many groups as the limit allows', () => {
  fc.assert(fc.property(strokesArbitrary, fc.integer({ min: 1, max: 80 }), (strokes, maxGroupCount) => {
    const groups = partitionStrokes(strokes, maxGroupCount).filter((group) => group.length > 0);
    expect(groups).toHaveLength(Math.min(strokes.length, maxGroupCount));
  }));
});
