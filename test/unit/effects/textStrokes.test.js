import { expect, test } from 'vitest';
import { convertTextToStrokes, MAX_TEXT_STROKE_COUNT } from '../../../src/animation/effects/textStrokes.js';
import { getInkBounds } from '../../../src/ink/strokeGeometry.js';
import { PHONE_LAYOUT, TABLET_LAYOUT } from './layouts.js';

test('blank text has no strokes', () => {
  expect(convertTextToStrokes(' \n', TABLET_LAYOUT)).toEqual([]);
});

test('text that the font lacks still has strokes', () => {
  expect(convertTextToStrokes('李', TABLET_LAYOUT)).not.toHaveLength(0);
});

test('the number of strokes is bounded', () => {
  expect(convertTextToStrokes('illicit '.repeat(1200), TABLET_LAYOUT)).toHaveLength(MAX_TEXT_STROKE_COUNT);
});

test('long text stops at the bottom of the content area', () => {
  const { top, height } = PHONE_LAYOUT.contentRect;
  expect(getInkBounds(convertTextToStrokes('rain\n'.repeat(50), PHONE_LAYOUT)).maxY).toBeLessThan(top + height);
});
