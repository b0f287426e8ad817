import fc from 'fast-check';
import { expect, test } from 'vitest';
import { synthesiseHandwriting } from '../../../dev/handwriting/synthesiseHandwriting.js';
import { getInkBounds } from '../../../src/ink/strokeGeometry.js';
import { describeArchiveSize, getDayHeading } from '../../../src/rules/archive/archiveLabels.js';
import { buildArchiveRows, buildSearchRows } from '../../../src/rules/archive/archiveRows.js';
import { layoutHandwriting, layoutSketch } from '../../../src/rules/archive/thumbnailLayout.js';

const TODAY = '2027-01-08';
const GRID = { columnCount: 2, hasHero: true };
const BOX = { width: 114, height: 52, lineCount: 3 };

const createItems = (days) => days.map((day, index) => ({ id: `${day}-${index}`, localDate: `2027-01-0${day}` }));
const createStrokes = (text, size) => synthesiseHandwriting(text, { size }).map((points, id) => ({ id, points }));

test('rows keep every item in order', () => {
  fc.assert(fc.property(fc.array(fc.integer({ min: 1, max: 9 })), (days) => {
    const items = createItems(days.toSorted().reverse());
    expect(buildArchiveRows(items, GRID).flatMap((row) => row.items)).toEqual(items);
  }));
});

test('the newest item is the hero, and the others pair up within a day', () => {
  const rows = buildArchiveRows(createItems([8, 8, 7, 7, 7]), GRID);
  expect(rows.map(({ variant }) => variant)).toEqual(['hero', 'wide', 'paired', 'wide']);
});

test('near matches follow exact ones, up to itemLimit', () => {
  const rows = buildSearchRows({ exactItems: createItems([1]), nearItems: createItems([8, 7]) }, 2);
  expect(rows).toMatchObject([{ localDate: '2027-01-01' }, { localDate: '2027-01-08', isFirstNearMatch: true }]);
});

test.each([
  ['2027-01-08', 'Today', 'Friday 8 January'],
  ['2027-01-07', 'Yesterday', 'Thursday 7 January'],
  ['2027-01-04', 'Monday', '4 January'],
  ['2027-01-01', '1 January', 'Friday'],
  ['2026-11-03', '3 November 2026', 'Tuesday'],
  ['2027-01-09', '9 January', 'Saturday'],
])('the heading of %s is "%s"', (localDate, title, subtitle) => {
  expect(getDayHeading(localDate, TODAY)).toEqual({ title, subtitle });
});

test.each([
  [1, '2027-01', '1 page since January.'],
  [3650, '2026-01', '3,650 pages since January 2026.'],
])('describes %i pages from %s', (pageCount, firstMonthKey, expected) => {
  expect(describeArchiveSize({ pageCount, firstMonthKey }, TODAY)).toBe(expected);
});

test.each([16, 34, 90])('a long line of %i px handwriting wraps inside the thumbnail', (size) => {
  const placements = layoutHandwriting(createStrokes('I walked to the harbour and thought of my sister', size), BOX);
  expect(placements.length).toBeGreaterThan(4);
  for (const { strokes, x, scale } of placements) {
    expect(x + getInkBounds(strokes).maxX * scale).toBeLessThanOrEqual(BOX.width);
  }
});

test('a sketch of one dot is centred', () => {
  const { x, y, scale } = layoutSketch([{ id: 0, points: [[500, 300, 0.5]] }], BOX);
  expect([x + 500 * scale, y + 300 * scale]).toEqual([BOX.width / 2, BOX.height / 2]);
});
