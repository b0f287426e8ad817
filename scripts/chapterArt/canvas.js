import Alea from 'alea';
import { createNoise2D } from 'simplex-noise';
import { getProgress, lerp } from '../../src/utils/math.js';
import { createHatching } from './hatching.js';
import { PALETTE } from './palette.js';
import { createRect, getPathBounds, transformPath } from './paths.js';

export const CANVAS_SIZE = { width: 1200, height: 800 };
export const FULL_CANVAS = createRect(-20, -20, CANVAS_SIZE.width + 40, CANVAS_SIZE.height + 40);

/** A paint that passes through the light's colours with distance from the light. */
export const LIGHT_PAINT = 'url(#light)';

const WARM_COLORS = [PALETTE.cream, PALETTE.amber, PALETTE.copper, PALETTE.steel];
const GLOW_STOPS = [
  [0, 1],
  [0.2, 0.6],
  [0.45, 0.25],
  [0.7, 0.07],
  [1, 0],
];
const AMBIENT_LIGHT = 0.26;

/** Accumulates an SVG in the manner of a wood engraving: line width follows the distance from one light. */
export class EngravingCanvas {
  #elements = [];

  /** `light` is `{ x, y, radius, colors }`. */
  constructor(seed, light) {
    this.light = { colors: WARM_COLORS, ...light };
    this.random = new Alea(seed);
    this.getNoise = createNoise2D(this.random);
  }

  getRandom(min, max) {
    return lerp(min, max, this.random());
  }

  getBrightness(x, y) {
    const distance = Math.hypot(x - this.light.x, y - this.light.y) / this.light.radius;
    return AMBIENT_LIGHT + Math.exp(-3.2 * distance ** 2);
  }

  fillPath(path, color = PALETTE.black, opacity = 1) {
    this.#elements.push(`<path d="${path}" fill="${color}" opacity="${opacity}"/>`);
  }

  strokePath(path, width = 1.5, color = LIGHT_PAINT, opacity = 1) {
    this.#elements.push(
      `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}"/>`,
    );
  }

  drawClipped(path, drawContent) {
    const id = `clip${this.#elements.length}`;
    this.#elements.push(`<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">`);
    drawContent();
    this.#elements.push('</g>');
  }

  drawTranslucent(opacity, drawContent) {
    this.#elements.push(`<g opacity="${opacity}">`);
    drawContent();
    this.#elements.push('</g>');
  }

  drawGlow(x, y, radius, color = PALETTE.amber, opacity = 0.6) {
    const id = `glow${this.#elements.length}`;
    const stops = GLOW_STOPS.map(
      ([offset, alpha]) => `<stop offset="${offset}" stop-color="${color}" stop-opacity="${alpha * opacity}"/>`,
    );
    this.#elements.push(`<radialGradient id="${id}">${stops.join('')}</radialGradient>`);
    this.#elements.push(`<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`);
  }

  /**
   * Hatches `path`. Line width is `tone` × `getShade(x, y)`, which defaults to the brightness. `grain` varies the
   * width, `wave` bends the lines, and `isRounded` shades the shape as an upright cylinder.
   */
  hatchPath(path, options = {}) {
    const { tone = 0.4, angle = 0, spacing = 5, grain = 0.3, wave = 0.6, color = LIGHT_PAINT, isRounded } = options;
    const getShade = options.getShade ?? ((x, y) => this.getBrightness(x, y));
    const { left, right } = getPathBounds(path);
    const highlight = this.light.x < (left + right) / 2 ? 0.25 : 0.72;
    const getRoundness = (x) =>
      isRounded ? 0.2 + 1.4 * Math.exp(-12 * (getProgress(x, left, right) - highlight) ** 2) : 1;
    const getGrain = (x, y) => (Math.abs(angle) > 45 ? this.getNoise(x / 7, y / 70) : this.getNoise(x / 70, y / 7));
    const hatching = createHatching(path, {
      angle,
      spacing,
      getCoverage: (x, y) => tone * getShade(x, y) * getRoundness(x) * (1 + grain * getGrain(x, y)),
      getOffset: (x, y) => wave * this.getNoise(x / 130, y / 60),
    });
    this.drawClipped(path, () => this.fillPath(hatching, color));
  }

  /** Draws an opaque hatched shape. Takes hatchPath's options, plus the `base` colour and the `outline` width. */
  drawSurface(path, { base = PALETTE.black, outline = 1.3, ...hatchOptions } = {}) {
    if (outline > 0) {
      this.strokePath(path, outline + 4, PALETTE.black);
    }
    this.fillPath(path, base);
    this.hatchPath(path, hatchOptions);
    this.strokePath(path, outline, hatchOptions.color, 0.8);
  }

  /** Draws a dark shape with a bright edge, `rimWidth` wide, on the side that faces the light. */
  drawSilhouette(path, rimWidth = 3) {
    const { left, right, top, bottom } = getPathBounds(path);
    const angle = Math.atan2((top + bottom) / 2 - this.light.y, (left + right) / 2 - this.light.x);
    this.fillPath(path, LIGHT_PAINT);
    this.drawClipped(path, () => {
      this.fillPath(transformPath(path, { x: rimWidth * Math.cos(angle), y: rimWidth * Math.sin(angle) }));
    });
  }

  toSvg() {
    const { x, y, radius, colors } = this.light;
    const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE.width} ${CANVAS_SIZE.height}"
      stroke-linecap="round" stroke-linejoin="round">
      <radialGradient id="light" gradientUnits="userSpaceOnUse" cx="${x}" cy="${y}" r="${radius}">${stops.join('')}</radialGradient>
      <path d="${FULL_CANVAS}" fill="${PALETTE.night}"/>${this.#elements.join('')}</svg>`;
  }
}
