import { differenceInCalendarDays, format, parseISO, subDays } from 'date-fns';
import { range, round } from 'es-toolkit';
import { listMemoriaDates } from '../../rules/memoria.js';
import { getProgress, lerp } from '../../utils/math.js';
import { getEasedProgress, getPulse } from '../effects/easing.js';
import { getCentredRect, getPageRect, getRectCentre } from '../effects/placement.js';
import { createRandom } from '../effects/random.js';

export const MOON_FRAME_COUNT = 15;
export const LEAF_COUNT = 8;

const FIRST_TURN_MS = 850;
const TURN_INTERVAL_MS = 275;
const TURN_MS = 550;
const LAST_TURN_END_MS = FIRST_TURN_MS + (LEAF_COUNT - 1) * TURN_INTERVAL_MS + TURN_MS;
// The moons are lit from right to left, which is backwards through their phases.
const RIGHT_MOON_MS = FIRST_TURN_MS + 100;
const LEFT_MOON_MS = LAST_TURN_END_MS - 200;
const ARC_HALF_ANGLE = 1.1;

/** Returns LEAF_COUNT + 1 labels, from `localDate` back to the same day of the previous month. */
export const listDateLabels = (localDate) => {
  const today = parseISO(localDate);
  const dayCount = differenceInCalendarDays(today, parseISO(listMemoriaDates(localDate)[0]));
  return range(LEAF_COUNT + 1).map((index) => format(subDays(today, Math.round(dayCount * index / LEAF_COUNT)), 'd MMMM'));
};

/** Returns path data that resembles lines of handwriting on a leaf of the given size. */
export const buildScribblePath = ({ width, height }, seed) => {
  const random = createRandom(seed);
  const buildLetter = () => {
    const rise = round(random(0, 1) < 0.3 ? random(-9, 14) : random(3, 6));
    const joinHeight = round(rise / 3, 1);
    return `c5 ${-rise} 2 ${-rise} 2 ${-joinHeight}q0 ${joinHeight} 3 ${joinHeight}`;
  };
  const words = [];
  const bottom = random(0.55, 0.9) * height;
  for (let y = 0.2 * height; y < bottom; y += 22) {
    for (let x = 0.11 * width; x < 0.89 * width - 30;) {
      const letterCount = round(random(2, 7));
      words.push(`M${round(x)} ${round(y)}${range(letterCount).map(buildLetter).join('')}`);
      x += 5 * letterCount + 8;
    }
  }
  return words.join('');
};

/** Returns the point at `fraction` of the way along the arc of moons, from the left. */
const getArcPoint = ({ centreX, radiusX, bottom, height }, fraction) => {
  'worklet';
  const angle = lerp(-ARC_HALF_ANGLE, ARC_HALF_ANGLE, fraction);
  return {
    x: Math.round(centreX + radiusX * Math.sin(angle)),
    y: Math.round(bottom - height * getProgress(Math.cos(angle), Math.cos(ARC_HALF_ANGLE), 1)),
  };
};

export const createMemoriaPlan = (layout) => {
  const { contentRect, isLeftHanded } = layout;
  const pageRect = getPageRect(layout);
  const scale = Math.min(0.44 * contentRect.width / layout.width, 0.55 * contentRect.height / layout.height);
  const [width, height] = [round(scale * layout.width), round(scale * layout.height)];
  const spineX = round(getRectCentre(contentRect).x);
  const top = round(contentRect.top + 0.64 * contentRect.height - height / 2);
  const leftRect = { left: spineX - width, top, width, height };
  const rightRect = { left: spineX, top, width, height };
  const target = getRectCentre(isLeftHanded ? leftRect : rightRect);
  const moonSize = round(0.1 * contentRect.width);
  const arc = {
    centreX: spineX,
    radiusX: 0.5 * contentRect.width,
    bottom: top - 60,
    height: Math.min(0.26 * contentRect.height, 0.3 * contentRect.width),
  };
  return {
    leftRect,
    rightRect,
    bookRect: { ...leftRect, width: 2 * width },
    dateRect: { left: contentRect.left, top: top + height + 38, width: contentRect.width, height: 90 },
    zoom: { rect: pageRect, scale, offsetX: target.x - layout.width / 2, offsetY: target.y - layout.height / 2 },
    moonGlow: { rect: getCentredRect({ x: 0, y: 0 }, 3 * moonSize), arc },
    moons: range(MOON_FRAME_COUNT).map((frameIndex) => {
      const fraction = frameIndex / (MOON_FRAME_COUNT - 1);
      const rect = getCentredRect(getArcPoint(arc, fraction), moonSize);
      return { rect, frameIndex, peakMs: lerp(LEFT_MOON_MS, RIGHT_MOON_MS, fraction) };
    }),
  };
};

/** Returns 0 before leaf `leafIndex` lifts, 0.5 when it is upright and 1 when it has landed. */
export const getTurnProgress = (leafIndex, elapsedMs) => {
  'worklet';
  const startMs = FIRST_TURN_MS + leafIndex * TURN_INTERVAL_MS;
  return leafIndex < LEAF_COUNT ? getEasedProgress(elapsedMs, startMs, startMs + TURN_MS) : 0;
};

/** The page rests at full size for a moment, so that the zoom does not begin while the book is still mounting. */
const getZoomProgress = (intensity) => {
  'worklet';
  return getEasedProgress(intensity, 0.2, 1);
};

export const getZoomPose = ({ scale, offsetX, offsetY }, { intensity }) => {
  'worklet';
  const progress = getZoomProgress(intensity);
  return { x: offsetX * progress, y: offsetY * progress, scale: lerp(1, scale, progress) };
};

/** Keeps the book aligned with the zooming page. The pivot is the centre of the page's position in the book. */
export const getBookPose = ({ scale, offsetX, offsetY }, { intensity }) => {
  'worklet';
  const progress = getZoomProgress(intensity);
  return { x: offsetX * (progress - 1), y: offsetY * (progress - 1), scale: lerp(1 / scale, 1, progress) };
};

export const getMoonPose = ({ peakMs }, { elapsedMs, intensity }) => {
  'worklet';
  const emphasis = getPulse(elapsedMs - peakMs, -270, 270);
  const brightness = lerp(0.22, 1, getEasedProgress(elapsedMs, peakMs - 300, peakMs - 60));
  return { scale: lerp(0.4, 1, emphasis), opacity: intensity * brightness };
};

/** The glow follows whichever moon is at its largest. */
export const getMoonGlowPose = ({ arc }, { elapsedMs, intensity }) => {
  'worklet';
  const fadeIn = getEasedProgress(elapsedMs - RIGHT_MOON_MS, -300, 0);
  const fadeOut = getEasedProgress(elapsedMs - LEFT_MOON_MS, 0, 300);
  const { x, y } = getArcPoint(arc, getProgress(elapsedMs, LEFT_MOON_MS, RIGHT_MOON_MS));
  return { x, y, opacity: intensity * (fadeIn - fadeOut) };
};

export const getDatePose = ({ index }, { elapsedMs, intensity }) => {
  'worklet';
  const hasStarted = index === 0 || getTurnProgress(index - 1, elapsedMs) >= 0.5;
  return { opacity: hasStarted && getTurnProgress(index, elapsedMs) < 0.5 ? intensity : 0 };
};
