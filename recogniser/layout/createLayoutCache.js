import { findLinesInSteps, getLineStrokes } from '../../src/ink/groupLines.js';
import { measureStroke } from '../../src/ink/strokeMetrics.js';
import { createYielder } from '../createYielder.js';
import { createSegment } from './createSegment.js';
import { splitLine } from './splitLine.js';

const isValidPoint = (point) => Number.isFinite(point?.[0]) && Number.isFinite(point[1]);

const runSteps = async (generator, yieldIfDue) => {
  let step = generator.next();
  while (!step.done) {
    await yieldIfDue();
    step = generator.next();
  }
  return step.value;
};

/**
 * Creates a cache of the latest page's segments, keyed by the identity of their point arrays.
 * A segment also holds what was read from it, so everything about a stroke is dropped when it leaves the page.
 */
export const createLayoutCache = () => {
  const strokesByPoints = new WeakMap();
  let nextStrokeId = 0;
  let cachedLines = [];

  const measureStrokes = async (pointLists, yieldIfDue) => {
    const strokes = [];
    for (let index = 0; index < pointLists.length; index += 1) {
      const points = pointLists[index];
      if (!strokesByPoints.has(points)) {
        if (!Array.isArray(points) || !points.every(isValidPoint)) {
          throw new TypeError(`strokes[${index}] must be a list of [x, y] points with finite coordinates`);
        }
        strokesByPoints.set(points, { ...measureStroke(points, index), id: nextStrokeId });
        nextStrokeId += 1;
        await yieldIfDue();
      }
      if (points.length > 0) {
        const stroke = strokesByPoints.get(points);
        stroke.index = index;
        strokes.push(stroke);
      }
    }
    return strokes;
  };

  const getKey = (strokes) => strokes.map((stroke) => stroke.id).sort((first, second) => first - second).join();

  /**
   * Replaces the cached page. It cannot be aborted, so the cache never mixes two pages.
   * @returns {Promise<{segments: object[], hasLatestStroke: boolean}[]>} The lines, top to bottom.
   */
  const layOutPage = async (pointLists) => {
    const yieldIfDue = createYielder();
    const strokes = await measureStrokes(pointLists, yieldIfDue);
    const segmentsByLineKey = new Map(cachedLines.map((line) => [line.key, line.segments]));
    const cachedSegments = cachedLines.flatMap((line) => line.segments);
    const segmentsByKey = new Map(cachedSegments.map((segment) => [segment.key, segment]));

    const createSegments = async (line) => {
      const segments = [];
      for (const span of splitLine(line)) {
        await yieldIfDue();
        const key = getKey(span.entries.map((entry) => entry.stroke));
        segments.push(segmentsByKey.get(key) ?? { ...createSegment(span), key });
      }
      return segments;
    };

    const lines = [];
    for (const line of await runSteps(findLinesInSteps(strokes), yieldIfDue)) {
      await yieldIfDue();
      const lineStrokes = getLineStrokes(line);
      const key = getKey(lineStrokes);
      const segments = segmentsByLineKey.get(key) ?? await createSegments(line);
      lines.push({ key, segments, hasLatestStroke: lineStrokes.includes(strokes[strokes.length - 1]) });
    }
    cachedLines = lines;
    return lines;
  };

  return { layOutPage };
};
