import { mapValues } from 'es-toolkit';
import {
  defineBlur,
  defineDistortion,
  defineLinearGradient,
  defineRadialGradient,
  getSquareViewBox,
  renderSvg,
  repeatMarkup,
} from '../sprites/svg.js';

const FOREWING_PATH = 'M2-10C16-28 42-40 59-35C63-26 54-6 46 4C32 8 14 4 2 0Z';
const ROUND_HINDWING_PATH = 'M2-3C18-2 38 0 45 7C48 22 34 37 19 35C9 31 4 16 2 6Z';
const TAILED_HINDWING_PATH = 'M2-3C18-2 36 0 42 7C42 22 28 27 24 38C22 48 29 55 25 61C14 56 15 42 11 32C6 24 3 14 2 6Z';

// `colors` run from the wing's root to its margin.
const SPECIES = {
  luna: { colors: ['#fbfff0', '#cdeec2', '#8fd0a8'], bandColor: '#7a5a6a', hindwingPath: TAILED_HINDWING_PATH },
  emperor: { colors: ['#fff3dc', '#f3cf98', '#d08c52'], bandColor: '#7a3a26', hindwingPath: ROUND_HINDWING_PATH },
  ermine: { colors: ['#ffffff', '#fbf1dc', '#e2cba0'], bandColor: '#6f5636', hindwingPath: ROUND_HINDWING_PATH },
};

const drawWing = (id, path, [spotX, spotY], bandColor) => `<clipPath id="${id}"><path d="${path}"/></clipPath>
  <path d="${path}" fill="#140b08" opacity=".45" transform="translate(0 1.5)" filter="url(#shadow)"/>
  <path d="${path}" fill="url(#wing)"/>
  <g clip-path="url(#${id})" fill="none" stroke="${bandColor}">
    ${repeatMarkup(15, (index) => `<path d="M0 0Q30-5 72 0" transform="translate(0 -4) rotate(${index * 8.5 - 40})"
      stroke-width=".4" opacity=".4"/>`)}
    <g filter="url(#scales)">
      <path d="${path}" stroke-width="6" opacity=".5"/><circle r="19" stroke-width="1.4" opacity=".35"/>
      <ellipse cy="-14" rx="50" ry="44" stroke-width="1.6" opacity=".6"/>
      <ellipse cy="-14" rx="52.5" ry="46.5" stroke="#fff" stroke-width="1.4" opacity=".8"/>
    </g>
  </g>
  <g transform="translate(${spotX} ${spotY})"><circle r="5.4" fill="${bandColor}"/><circle r="4.3" fill="#f5c65a"/>
    <circle r="2.9" fill="#1f2f5c"/><circle cx="-.8" cy="-.9" r=".9" fill="#fff"/></g>`;

const drawWings = ({ colors, bandColor, hindwingPath }) => renderSvg(getSquareViewBox(64), 2.2, `
  ${defineRadialGradient('wing', colors.map((color, index) => [index / 2, color]), 'gradientUnits="userSpaceOnUse" cx="0" cy="0" r="64"')}
  ${defineBlur('shadow', 1.2)}${defineDistortion('scales', 0.3, 5)}
  <g id="right">${drawWing('hind', hindwingPath, [27, 17], bandColor)}${drawWing('fore', FOREWING_PATH, [48, -27], bandColor)}</g>
  <use href="#right" transform="scale(-1 1)"/>`);

const drawBody = () => renderSvg([-20, -40, 40, 80], 2.2, `${defineDistortion('fur', 0.9, 2.6)}
  ${defineLinearGradient('body', [[0, '#8a6a42'], [0.45, '#fff6e0'], [1, '#8a6a42']])}
  <g id="antenna" fill="none" stroke="#e9cf9c"><path d="M1-17Q5-30 15-34" stroke-width=".8"/>
    <path d="M2.5-21Q6-30 14-33.6" stroke-width="4.4" stroke-dasharray=".45 .9" stroke-linecap="butt"/></g>
  <use href="#antenna" transform="scale(-1 1)"/>
  <g fill="url(#body)" filter="url(#fur)"><ellipse cy="9" rx="4.2" ry="15"/><ellipse cy="-7" rx="6" ry="8"/>
    <circle cy="-15" r="3.8"/></g>
  ${repeatMarkup(5, (index) => `<path d="M-3 ${3 + 3.6 * index}q3 2 6 0" fill="none" stroke="#6f5636" stroke-width=".6"/>`)}
  <g fill="#2b1a12"><circle cx="-2.8" cy="-16" r="1.2"/><circle cx="2.8" cy="-16" r="1.2"/></g>`);

const drawLantern = () => renderSvg([-120, -260, 240, 380], 2, `${defineBlur('soft', 5)}
  ${defineRadialGradient('halo', [[0, '#fff6d8'], [0.35, '#ffdc94', 0.7], [0.7, '#ffb95f', 0.18], [1, '#ffb95f', 0]])}
  ${defineRadialGradient('glass', [[0, '#fffef4'], [0.45, '#ffe09a'], [1, '#e8912c']], 'r=".7"')}
  ${defineLinearGradient('brass', [[0, '#2e1c08'], [0.3, '#b98a38'], [0.42, '#f3d98c'], [0.6, '#8a5f1e'], [1, '#2e1c08']])}
  <circle r="120" fill="url(#halo)"/>
  <g fill="none" stroke="#4a3010" stroke-width="2.4">
    ${repeatMarkup(8, (index) => `<ellipse cy="${-259 + 19 * index}" rx="4" ry="7"/><path d="M0 ${-254 + 19 * index}v10"/>`)}
    <circle cy="-105" r="11" stroke-width="3.4"/>
  </g>
  <path d="M-46-48H46L33 48H-33Z" fill="url(#glass)"/>
  <rect x="-7" y="16" width="14" height="32" rx="2" fill="#fff4da" stroke="#d9a04a" stroke-width=".8"/>
  <path d="M0-28C14-4 14 16 0 16S-14-4 0-28Z" fill="#ff9a24" filter="url(#soft)"/>
  <path d="M0-22C8-4 10 14 0 14S-8-4 0-22Z" fill="#fff"/><path d="M0 10v7" stroke="#4a3010" stroke-width="1.4"/>
  <g fill="none" stroke="#4a3010"><path d="M-46-48L-33 48M46-48L33 48" stroke-width="4"/>
    <path d="M-26-48L-19 48M26-48L19 48M-25-28Q-16-44 0-47Q16-44 25-28M-43-30Q-37-50-25-32M43-30Q37-50 25-32" stroke-width="2"/></g>
  <g fill="url(#brass)" stroke="#2e1c08" stroke-width=".8">
    <path d="M-52-52Q-20-60-14-84H14Q20-60 52-52Z"/><path d="M-19-84Q0-104 19-84Z"/>
    <rect x="-55" y="-54" width="110" height="8" rx="3"/><rect x="-39" y="46" width="78" height="8" rx="3"/>
    <path d="M-30 54H30Q8 60 4 70H-4Q-8 60-30 54Z"/><circle cy="74" r="5"/>
  </g>`);

export const drawMothSprites = () => ({ ...mapValues(SPECIES, drawWings), body: drawBody(), lantern: drawLantern() });
