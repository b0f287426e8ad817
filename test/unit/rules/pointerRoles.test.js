import { expect, test } from 'vitest';
import { getPointerRole, INITIAL_PEN_STATE, isPalmTouch, reducePenState } from '../../../src/rules/pointerRoles.js';

const penDown = reducePenState(INITIAL_PEN_STATE, 'down', 1000);
const penLifted = reducePenState(penDown, 'up', 2000);
const penHovering = reducePenState(penLifted, 'move', 3000);

test.each([
  ['a finger with no pen', { pointerType: 'touch', startedAt: 0 }, INITIAL_PEN_STATE, 'draw'],
  [
    'a finger at the edge with no pen',
    { pointerType: 'touch', startedAt: 0, isAtPageEdge: true },
    INITIAL_PEN_STATE,
    'turnPage',
  ],
  ['a pen at the edge', { pointerType: 'pen', startedAt: 0, isAtPageEdge: true }, INITIAL_PEN_STATE, 'draw'],
  ['a finger while the pen is down', { pointerType: 'touch', startedAt: 9000 }, penDown, 'ignore'],
  ['a finger while the pen hovers', { pointerType: 'touch', startedAt: 3500 }, penHovering, 'ignore'],
  ['a finger after the pen is put down', { pointerType: 'touch', startedAt: 2400 }, penLifted, 'turnPage'],
  ['a finger an hour after the pen', { pointerType: 'touch', startedAt: 3_600_000 }, penLifted, 'draw'],
  ['a mouse after the pen', { pointerType: 'mouse', startedAt: 2400 }, penLifted, 'draw'],
])('%s gets its role', (_description, pointer, penState, expectedRole) => {
  expect(getPointerRole(pointer, penState)).toBe(expectedRole);
});

test('a touch that began before the pen wrote is a palm', () => {
  expect(isPalmTouch({ pointerType: 'touch', startedAt: 500 }, penLifted)).toBe(true);
});
