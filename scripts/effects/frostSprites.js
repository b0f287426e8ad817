import { createRandom } from '../../src/animation/effects/random.js';
import { createFractalNoise, renderPng, smoothstep } from '../sprites/raster.js';
import { defineBlur, defineRadialGradient, getSquareViewBox, renderSvg, repeatMarkup } from '../sprites/svg.js';

// Indexed by branching depth.
const SEGMENT_LENGTHS = [15, 6, 3.5];
const STROKE_WIDTHS = [2.2, 1.25, 0.75];
const BRANCH_LENGTH_RATIOS = [0.225, 0.2];
const getNoise = createFractalNoise('frost');

/** Returns the segments of a curved branch and its descendants, each as { depth, path }. */
const growBranch = ({ start, heading, length, curvature, depth }, random) => {
  const segmentCount = Math.max(1, Math.round(length / SEGMENT_LENGTHS[depth]));
  const segments = [];
  let [x, y] = start;
  for (let index = 1; index <= segmentCount; index++) {
    const fraction = index / segmentCount;
    const angle = heading + curvature * fraction ** 2;
    const [deltaX, deltaY] = [Math.sin(angle), -Math.cos(angle)].map((value) => (value * length) / segmentCount);
    segments.push({ depth, path: `M${x} ${y}l${deltaX} ${deltaY}` });
    x += deltaX;
    y += deltaY;
    const taper = Math.sin(Math.PI * (0.08 + 0.89 * fraction) ** 0.8);
    for (const side of depth < BRANCH_LENGTH_RATIOS.length ? [-1, 1] : []) {
      segments.push(...growBranch({
        start: [x, y],
        heading: angle + side * random(0.75, 0.95),
        length: length * BRANCH_LENGTH_RATIOS[depth] * taper * random(0.55, 1.1),
        curvature: -side * random(0.1, 0.7),
        depth: depth + 1,
      }, random));
    }
  }
  return segments;
};

const drawBranches = (segments) => STROKE_WIDTHS.map((width, depth) => `<path fill="none"
  stroke-width="${width}" stroke-opacity="${1 - 0.14 * depth}"
  d="${segments.filter((segment) => segment.depth === depth).map(({ path }) => path).join('')}"/>`).join('');

const drawFern = (curvature, random) => {
  const trunk = { start: [0, 0], heading: -0.11 * curvature, length: 390, curvature, depth: 0 };
  return renderSvg([-76, -400, 152, 400], 1.6, `${defineBlur('haze', 5)}
    <defs><g id="fern">${drawBranches(growBranch(trunk, random))}</g></defs>
    <use href="#fern" stroke="#e8f6ff" opacity=".5" filter="url(#haze)"/>
    <use href="#fern" x=".9" y="1" stroke="#2f5f96" opacity=".45"/><use href="#fern" stroke="#fff"/>`);
};

const drawCrystal = () => renderSvg(getSquareViewBox(32), 3, `
  ${defineRadialGradient('halo', [[0, '#fff', 0.8], [0.35, '#e8f6ff', 0.22], [1, '#e8f6ff', 0]])}
  <circle r="32" fill="url(#halo)"/>
  ${repeatMarkup(6, (index) => `<path transform="rotate(${60 * index})" fill="none" stroke="#fff" stroke-width="1.2"
    d="M0 0V-27M-7-17L0-12L7-17M-5-22L0-18L5-22M-2.5-25L0-23L2.5-25M0-7L6-3.5"/>`)}`);

const drawIceTint = () => renderPng({ width: 2, height: 2, pixelRatio: 240 }, (x, y) => {
  const distance = ((x - 1) ** 4 + (y - 1) ** 4) ** 0.25 + 0.1 * getNoise(2 * x, 2 * y);
  const whiteness = smoothstep(0.78, 1.2, distance + 0.09 * getNoise(45 * x, 45 * y));
  const alpha = 0.4 + 0.46 * smoothstep(0.15, 0.95, distance);
  return [84 + 150 * whiteness, 142 + 102 * whiteness, 206 + 49 * whiteness, alpha];
});

const defineImage = (id, png, attributes) =>
  `<image id="${id}" ${attributes} href="data:image/png;base64,${Buffer.from(png).toString('base64')}"/>`;

/** The ice tint with a fringe of small ferns, which would cost too much per frame as views of their own. */
const drawRime = (fernPng, random) => renderSvg(getSquareViewBox(480), 1, `
  <defs>${defineImage('fern', fernPng, 'x="-76" y="-400" width="152" height="400"')}</defs>
  ${defineImage('tint', drawIceTint(), 'x="-480" y="-480" width="960" height="960"')}
  ${repeatMarkup(4, (sideIndex) => repeatMarkup(15, (index) => `<use href="#fern" transform="rotate(${90 * sideIndex})
    translate(${64 * index - 450} 484) rotate(${4 * (7 - index) + random(-28, 28)}) scale(${random(0.26, 0.58)})"/>`))}`);

const drawThaw = () => renderPng({ width: 2, height: 2, pixelRatio: 80 }, (x, y) => {
  const distance = Math.hypot(x - 1, y - 1) + 0.08 * getNoise(2 * x, 2 * y);
  return [232, 218, 188, smoothstep(0.92, 0.55, distance)];
});

export const drawFrostSprites = () => {
  const random = createRandom('frost');
  const fern0 = drawFern(0.7, random);
  return {
    fern0,
    fern1: drawFern(-0.7, random),
    fern2: drawFern(0.3, random),
    crystal: drawCrystal(),
    rime: drawRime(fern0, random),
    thaw: drawThaw(),
  };
};
