import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BAND, HOLE } from '../../../src/animation/burn/assetMetrics.js';
import { getFlameState, getHoleState, getParticleState } from '../../../src/animation/burn/burnFrame.js';
import { createBurnPlan } from '../../../src/animation/burn/burnPlan.js';
import { getClipY, getCrossingClipY, getInsetDistance } from '../../../src/animation/burn/frontGeometry.js';
import contours from '../../../src/assets/burn/contours.json';

const sheetArbitrary = fc.record({
  width: fc.integer({ min: 200, max: 2600 }),
  height: fc.integer({ min: 200, max: 1600 }),
  frontAngle: fc.double({ min: 0, max: 0.5, noNaN: true }),
  overhang: fc.nat(60),
  sheetCount: fc.integer({ min: 1, max: 3 }),
  seed: fc.integer(),
});
const planArbitrary = sheetArbitrary.map(createBurnPlan);
const progressArbitrary = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);

const getFlameStates = ({ geometry, flames }, progress) =>
  flames.map((flame) => getFlameState(geometry, flame, contours.flameAnchorYs[flame.anchorIndex], progress));

const getSpriteStates = ({ geometry, fronts, sparks, ashFlakes }, progress) => [
  ...fronts.flatMap((front) => getFlameStates(front, progress)),
  ...[...sparks, ...ashFlakes].map((particle) => getParticleState(geometry, particle, progress)),
];

describe('createBurnPlan', () => {
  it('returns the same plan for the same seed', () => {
    fc.assert(fc.property(sheetArbitrary, (sheet) => {
      expect(createBurnPlan(sheet)).toEqual(createBurnPlan(sheet));
    }));
  });

  it('keeps every front within the generated band', () => {
    fc.assert(fc.property(planArbitrary, ({ fronts }) => {
      const bandEnds = fronts.map(({ geometry, bandOffset }) => bandOffset + geometry.span / geometry.scale);
      expect(Math.max(...bandEnds)).toBeLessThanOrEqual(BAND.length);
    }));
  });

  it('keeps every hole inside the sheet', () => {
    fc.assert(fc.property(planArbitrary, ({ geometry, holes }) => {
      expect(holes.filter((hole) => getInsetDistance(geometry, hole) < HOLE.charRadius * geometry.scale)).toEqual([]);
    }));
  });
});

describe('a frame of the burn', () => {
  it('clips no paper at progress 0', () => {
    fc.assert(fc.property(sheetArbitrary, (sheet) => {
      const { geometry } = createBurnPlan(sheet);
      const firstCorner = { x: -sheet.overhang, y: sheet.height + sheet.overhang };
      expect(getClipY(geometry, 0)).toBeGreaterThan(getCrossingClipY(geometry, firstCorner));
    }));
  });

  it('clips all the paper at progress 1', () => {
    fc.assert(fc.property(sheetArbitrary, (sheet) => {
      const { geometry } = createBurnPlan(sheet).fronts.at(-1);
      const lastCorner = { x: sheet.width + sheet.overhang, y: -sheet.overhang };
      expect(getClipY(geometry, 1)).toBeLessThan(getCrossingClipY(geometry, lastCorner));
    }));
  });

  it('keeps each front its lagY behind the first', () => {
    fc.assert(fc.property(planArbitrary, progressArbitrary, (plan, progress) => {
      for (const { geometry } of plan.fronts) {
        expect(getClipY(geometry, progress)).toBeCloseTo(getClipY(plan.geometry, progress) + geometry.lagY);
      }
    }));
  });

  it.each([0, 1])('shows no flame or particle at progress %d', (progress) => {
    fc.assert(fc.property(planArbitrary, (plan) => {
      expect(getSpriteStates(plan, progress).filter(({ opacity }) => opacity > 0)).toEqual([]);
    }));
  });

  it('gives every sprite finite values', () => {
    fc.assert(fc.property(planArbitrary, progressArbitrary, (plan, progress) => {
      expect(getSpriteStates(plan, progress).flatMap(Object.values).every(Number.isFinite)).toBe(true);
    }));
  });

  it('scorches no hole at progress 0', () => {
    fc.assert(fc.property(planArbitrary, ({ geometry, holes }) => {
      expect(holes.filter((hole) => getHoleState(geometry, hole, 0).scorch > 1e-9)).toEqual([]);
    }));
  });

  it('opens a hole only after its char is opaque', () => {
    fc.assert(fc.property(planArbitrary, progressArbitrary, ({ geometry, holes }, progress) => {
      const states = holes.map((hole) => getHoleState(geometry, hole, progress));
      expect(states.filter(({ scorch, opening }) => opening > 0 && scorch < 1)).toEqual([]);
    }));
  });
});
