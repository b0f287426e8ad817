import { mapValues } from 'es-toolkit';
import { createRandom } from '../../src/animation/effects/random.js';
import {
  defineBlur,
  defineDistortion,
  defineLinearGradient,
  defineRadialGradient,
  getSquareViewBox,
  renderSvg,
  repeatMarkup,
} from '../sprites/svg.js';

// `colors` run from a petal's base to its tip. Each ring is [petalCount, length, halfWidth], outermost first.
const FLOWERS = {
  peony: {
    colors: ['#8f1740', '#e2688a', '#ffe0e2'],
    rings: [[8, 54, 22], [7, 44, 19], [7, 34, 15], [6, 24, 11], [5, 15, 8]],
    centre: { radius: 3, color: '#f0b93c', stamenColor: '#ffd968' },
  },
  poppy: {
    colors: ['#3d0710', '#d0261f', '#ff8248'],
    rings: [[3, 54, 46], [3, 47, 38]],
    centre: { radius: 8, color: '#7d9455', stamenColor: '#1d1226' },
  },
  anemone: {
    colors: ['#ffffff', '#8b93e6', '#37399e'],
    rings: [[6, 54, 24], [6, 43, 19]],
    centre: { radius: 9, color: '#2a2f66', stamenColor: '#151a3d' },
  },
  daisy: {
    colors: ['#c9b98a', '#fffaf0', '#ffffff'],
    rings: [[15, 54, 7.5], [14, 47, 7]],
    centre: { radius: 10, color: '#f5b420', stamenColor: '#d98a12' },
  },
  marigold: {
    colors: ['#9c3a08', '#f09a1c', '#ffe27a'],
    rings: [[14, 54, 11], [13, 43, 10], [11, 32, 8], [9, 21, 6]],
    centre: { radius: 5, color: '#8a4310', stamenColor: '#6b2f0a' },
  },
};

const definePetalGradient = ([base, middle, tip]) =>
  defineLinearGradient('petal', [[0.12, base], [0.55, middle], [1, tip]], 'x1="0" y1="1" x2="0" y2="0"');

const getPetalPath = (length, halfWidth) => `M0 0C${-halfWidth} ${-0.25 * length} ${-1.35 * halfWidth} ${-0.9 * length}
  ${-0.3 * halfWidth} ${-length}Q0 ${-0.96 * length} ${0.3 * halfWidth} ${-length}
  C${1.35 * halfWidth} ${-0.9 * length} ${halfWidth} ${-0.25 * length} 0 0Z`;

const drawPetal = (length, halfWidth) => `
  <path d="${getPetalPath(length + 1.5, halfWidth + 1)}" fill="#3a1020" opacity=".34" filter="url(#shadow)"/>
  <path d="${getPetalPath(length, halfWidth)}" fill="url(#petal)" stroke="#3a2238" stroke-opacity=".6" stroke-width=".55"/>
  ${repeatMarkup(7, (index) => {
    const x = ((index - 3) / 4.4) * halfWidth;
    return `<path d="M0 0Q${x} ${-0.45 * length} ${x} ${-(0.86 - 0.04 * Math.abs(index - 3)) * length}" fill="none"
      stroke="#3a1030" stroke-opacity=".15" stroke-width=".4"/>`;
  })}`;

const drawRing = ([petalCount, length, halfWidth], ringIndex, random) => repeatMarkup(petalCount, (index) =>
  `<g transform="rotate(${((index + ringIndex / 2 + random(-0.1, 0.1)) * 360) / petalCount})">
    ${drawPetal(length * random(0.9, 1), halfWidth)}</g>`);

const drawCentre = ({ radius, color, stamenColor }, random) => `
  ${defineRadialGradient('centre', [[0, '#fff3c4'], [0.4, color], [1, stamenColor]], 'fx=".35" fy=".3"')}
  ${repeatMarkup(44, () => {
    const length = radius * random(1.25, 1.9);
    return `<g transform="rotate(${random(0, 360)})"><path d="M0 0H${length}" stroke="${stamenColor}" stroke-width=".5"/>
      <circle cx="${length}" r="1" fill="${stamenColor}"/></g>`;
  })}<circle r="${radius}" fill="url(#centre)"/>`;

const drawFlower = ({ colors, rings, centre }, random) => renderSvg(getSquareViewBox(64), 2, `
  ${definePetalGradient(colors)}${defineBlur('shadow', 1.5)}${defineDistortion('ruffle', 0.07, 6)}
  <g filter="url(#ruffle)">${rings.map((ring, index) => drawRing(ring, index, random)).join('')}</g>
  ${drawCentre(centre, random)}`);

export const drawBloomSprites = () => ({
  ...mapValues(FLOWERS, (flower, name) => drawFlower(flower, createRandom(name))),
  petal: renderSvg([-20, -36, 40, 40], 2, `${definePetalGradient(['#d9567c', '#f29bb0', '#ffe0e2'])}
    ${defineBlur('shadow', 1)}${drawPetal(30, 13)}`),
});
