import { getGlyph } from '../../copperplate/glyphs.js';
import { getLineLetters, layoutText } from '../../copperplate/layoutText.js';
import { LINE_HEIGHT_EM, UNITS_PER_EM } from '../../copperplate/metrics.js';
import { getProgress, lerp } from '../../utils/math.js';

export const MAX_TEXT_STROKE_COUNT = 400;

const SUBSTITUTE_CHARACTER = '*';
const MIN_PRESSURE = 0.2;
const FULL_PRESSURE_RADIUS = 45;

const getLetterPointLists = ({ glyph, x, y, fontSize }) => {
  const { strokes, deferredStrokes } = glyph ?? getGlyph(SUBSTITUTE_CHARACTER);
  const scale = fontSize / UNITS_PER_EM;
  return [...strokes, ...deferredStrokes].map((points) => points.map((point) => [
    x + point.x * scale,
    y + point.y * scale,
    lerp(MIN_PRESSURE, 1, getProgress(point.radius, 0, FULL_PRESSURE_RADIUS)),
  ]));
};

/** Returns the opening of `text` as copperplate pen strokes inside `contentRect`, in window coordinates. */
export const convertTextToStrokes = (text, { contentRect, fontSize }) => {
  const maxLines = Math.max(1, Math.floor(contentRect.height / (fontSize * LINE_HEIGHT_EM)));
  return layoutText(text, { width: contentRect.width, fontSize, maxLines }).lines
    .flatMap(getLineLetters)
    .flatMap(getLetterPointLists)
    .slice(0, MAX_TEXT_STROKE_COUNT)
    .map((points, index) => ({
      id: `text-${index}`,
      isSketch: false,
      points: points.map(([x, y, pressure]) => [contentRect.left + x, contentRect.top + y, pressure]),
    }));
};
