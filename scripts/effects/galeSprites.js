import { mapValues } from 'es-toolkit';
import { renderPng } from '../sprites/raster.js';
import {
  defineBlur,
  defineDistortion,
  defineLinearGradient,
  getSquareViewBox,
  renderSvg,
  repeatMarkup,
} from '../sprites/svg.js';

// `halfPath` is the right half of the blade.
const LEAVES = {
  maple: {
    colors: ['#f08a2c', '#a3200f'],
    halfPath: 'M0-32L5-21L10-23L7-6L17-16L19-11L29-13L24-2L28 1L15 10L19 17L0 15Z',
  },
  oak: {
    colors: ['#d9a441', '#7a4212'],
    halfPath: 'M0-32C7-32 7-25 5-21C15-27 17-16 8-10C21-15 21-2 9 2C18 2 15 12 6 12Q5 19 0 20Z',
  },
  birch: { colors: ['#f7d451', '#c47a14'], halfPath: 'M0-32C5-20 20-8 18 5C16 16 6 19 0 19Z' },
};
const GUST_PATHS = [
  'M5 104C110 128 200 70 320 84S490 92 484 46C480 12 428 14 428 46C428 66 456 68 460 50',
  'M5 70C90 40 170 112 262 100C330 90 330 24 286 26C240 30 250 104 340 106S450 70 495 76',
];

const drawLeaf = ({ colors, halfPath }) => renderSvg(getSquareViewBox(42), 2, `
  ${defineLinearGradient('blade', [[0, colors[0]], [1, colors[1]]], 'x1="0" y1=".7" x2="1" y2="0"')}
  ${defineBlur('shadow', 2)}${defineDistortion('edge', 0.25, 2.4)}
  <defs><g id="leaf"><path d="${halfPath}"/><path d="${halfPath}" transform="scale(-.88 1)"/></g></defs>
  <use href="#leaf" x="4" y="7" fill="#3a220c" opacity=".28" filter="url(#shadow)"/>
  <use href="#leaf" fill="url(#blade)" stroke="#5a2a0c" stroke-width=".6" filter="url(#edge)"/>
  <path d="M0-26V20Q0 27 4 32M-11 3L0 12L12 3M-11-7L0 3L13-7M-4-16L0-10L5-17" fill="none" stroke="#5a2a0c" stroke-width=".8"/>`);

const drawGust = (path) => renderSvg([0, 0, 500, 140], 1.6, `${defineBlur('soft', 5)}
  ${defineLinearGradient('line', [[0, '#4d4a48', 0], [0.6, '#4d4a48', 0.7], [0.92, '#4d4a48', 0.7], [1, '#4d4a48', 0.2]])}
  ${defineLinearGradient('air', [[0, '#fff', 0], [0.7, '#fff', 0.85], [1, '#fff', 0.2]])}
  <g fill="none"><path d="${path}" stroke="url(#air)" stroke-width="13" filter="url(#soft)"/>
  ${repeatMarkup(4, (index) => `<path d="${path}" stroke="url(#line)" stroke-width="${1.7 - 0.38 * index}"
    transform="translate(${-3 * index} ${5.5 * index})" stroke-dasharray="${900 - 170 * index} 900"/>`)}</g>`);

/** The light and shade of a wave that travels through the paper. */
const drawPaperWave = () => renderPng({ width: 1, height: 3, pixelRatio: 90 }, (x, y) => {
  const offset = (x - 0.5 - 0.12 * Math.sin(1.7 * y)) / 0.16;
  const slope = offset * Math.exp(-(offset ** 2));
  return slope < 0 ? [255, 252, 240, -slope] : [58, 34, 12, 0.5 * slope];
});

export const drawGaleSprites = () => ({
  ...mapValues(LEAVES, drawLeaf),
  gust0: drawGust(GUST_PATHS[0]),
  gust1: drawGust(GUST_PATHS[1]),
  paperWave: drawPaperWave(),
});
