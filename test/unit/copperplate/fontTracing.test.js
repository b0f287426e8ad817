import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { openSync } from 'fontkit';
import { describe, expect, it } from 'vitest';
import { buildFontData } from '../../../scripts/fontTracing/buildFontData.js';
import { traceShape } from '../../../scripts/fontTracing/traceShape.js';
import waypoints from '../../../scripts/fontTracing/waypoints.json' with { type: 'json' };
import { parseWaypoints } from '../../../scripts/fontTracing/waypointStrokes.js';
import fontData from '../../../src/assets/copperplate/pinyonScript.json' with { type: 'json' };

const font = openSync('src/assets/fonts/PinyonScript-Regular.ttf');

const createRectangle = (left, top, right, bottom) => [[left, top], [right, top], [right, bottom], [left, bottom]]
  .map(([x, y], index) => ({ command: index === 0 ? 'm' : 'l', points: [{ x, y }] }));
const getPoints = (stroke) => chunk(stroke, 3).map(([x, y, radius]) => ({ x, y, radius }));

const STEM = createRectangle(-20, -400, 20, 0);
const CROSSBAR = createRectangle(-150, -206, 150, -194);

describe('traceShape', () => {
  it('takes half of the stroke width as the radius', () => {
    expect(getPoints(traceShape([STEM]).strokes[0])[5].radius).toBe(20);
  });

  it('runs a shaded stroke downward', () => {
    const points = getPoints(traceShape([STEM]).strokes[0]);
    expect(points.at(-1).y).toBeGreaterThan(points[0].y);
  });

  it('continues straight through a crossing', () => {
    expect(traceShape([STEM, CROSSBAR]).strokes).toHaveLength(2);
  });

  it('follows waypoints against the inferred direction', () => {
    const points = getPoints(traceShape([STEM], '0,0 0,40').strokes[0]);
    expect(points.at(-1).y).toBeLessThan(points[0].y);
  });

  it('defers the ink that the waypoints leave out', () => {
    expect(traceShape([STEM, createRectangle(-20, -540, 20, -500)], '0,40 0,0').deferredStrokes).toHaveLength(1);
  });

  it('rejects a stroke that crosses empty space', () => {
    expect(() => traceShape([STEM, createRectangle(200, -400, 240, 0)], '0,40 22,0')).toThrow('no path');
  });
});

describe('parseWaypoints', () => {
  it('reads back any formatted strokes', () => {
    const coordinate = fc.integer({ min: -150, max: 150 });
    const stroke = fc.tuple(fc.boolean(), fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 }));
    fc.assert(fc.property(fc.array(stroke, { minLength: 1 }), (strokes) => {
      const notation = strokes.map(([isDeferred, points]) => `${isDeferred ? '*' : ''} ${points.join(' ')} `).join('|');
      expect(parseWaypoints(notation)).toEqual(strokes.map(([isDeferred, points]) => (
        { isDeferred, waypoints: points.map(([x, y]) => ({ x: x * 10, y: -y * 10 })) }
      )));
    }));
  });

  it('names an invalid waypoint', () => {
    expect(() => parseWaypoints('1,2 3;4')).toThrow('"3;4"');
  });
});

describe('buildFontData', () => {
  it('shares one shape between a letter and its accented forms', () => {
    expect(buildFontData(font, waypoints, ['e', 'é', 'ë']).shapes).toHaveLength(3);
  });

  it('reproduces the committed shapes from the font and the waypoints', () => {
    expect(fontData.shapes).toEqual(expect.arrayContaining(buildFontData(font, waypoints, [...'Agt8é?']).shapes));
  });
});
