import { expect, test } from 'vitest';
import { isDrag, isTap } from '../../../src/rules/contacts.js';
import { INITIAL_PEN_STATE, reducePenState } from '../../../src/rules/pointerRoles.js';

const touch = { pointerType: 'touch', startedAt: 1000, maxDistance: 2 };
const penHovering = reducePenState(INITIAL_PEN_STATE, 'move', 900);
const penDown = reducePenState(INITIAL_PEN_STATE, 'down', 900);

test('a short, still touch is a tap', () => {
  expect(isTap(touch, INITIAL_PEN_STATE, 1100)).toBe(true);
});

test('a long touch is not a tap', () => {
  expect(isTap(touch, INITIAL_PEN_STATE, 3000)).toBe(false);
});

test('a drag is not a tap', () => {
  expect(isTap({ ...touch, maxDistance: 40 }, INITIAL_PEN_STATE, 1100)).toBe(false);
});

test('a touch under a hovering pen is not a tap', () => {
  expect(isTap(touch, penHovering, 1100)).toBe(false);
});

test('a palm that slides while the pen is down is not a drag', () => {
  expect(isDrag({ ...touch, maxDistance: 40 }, penDown)).toBe(false);
});
