import { blendColors, createFractalNoise, renderSquarePng, smoothstep } from '../sprites/raster.js';
import { defineBlur, defineLinearGradient, getSquareViewBox, renderSvg, repeatMarkup } from '../sprites/svg.js';

const KEYHOLE_PATH = 'M-7 2A17 17 0 1 1 7 2L14 34H-14Z';
const getNoise = createFractalNoise('hide');

/** Shades a paper surface: a positive `slope` faces the light. */
const getReliefColor = (slope) => (slope > 0 ? [255, 253, 244, slope] : [92, 62, 26, -0.5 * slope]);

const getVortexColor = (x, y) => {
  const distance = Math.hypot(x, y);
  const angle = Math.atan2(y, x) + 3.4 * Math.log(distance + 0.03);
  const noise = getNoise(1.1 * Math.cos(angle) + distance, 1.1 * Math.sin(angle));
  const relief = getReliefColor(0.62 * Math.sin(3 * angle + noise) * smoothstep(1, 0.4, distance));
  const inkAlpha = smoothstep(distance - 0.42, distance + 0.3, noise) * smoothstep(0.95, 0.3, distance);
  const centre = [14, 20, 50, smoothstep(0.3, 0.03, distance)];
  return blendColors(centre, blendColors([31, 47, 104, 0.92 * inkAlpha], relief));
};

const getRippleColor = (x, y) => {
  const distance = Math.hypot(x, y);
  const amplitude = smoothstep(0.55, 0.86, distance) * smoothstep(1, 0.88, distance);
  return getReliefColor(0.6 * amplitude * Math.sin(46 * distance + (1.1 * (x + y)) / distance));
};

const drawEscutcheon = () => renderSvg(getSquareViewBox(120), 2.5, `${defineBlur('soft', 0.6)}
  ${defineLinearGradient('depth', [[0, '#0b1326'], [1, '#33478a']], 'x2="0" y2="1"')}
  <defs><g id="ornament" fill="none">
    <circle r="52"/><circle r="64"/><circle r="58" stroke-dasharray="0 7.59" stroke-width="3.4"/>
    ${repeatMarkup(16, (index) => `<path transform="rotate(${Math.floor(index / 2) * 45}) scale(${index % 2 ? -1 : 1} 1)"
      d="M0-113C3-98 27-96 26-77C25-64 8-65 8-76C8-83 17-84 18-78M0-66V-94M33-80l3-7"/>`)}
    <path d="${KEYHOLE_PATH}" stroke-width="5"/>
  </g></defs>
  <g stroke-width="2.4">
    <use href="#ornament" x="1.2" y="1.5" stroke="#6b4514" opacity=".6" filter="url(#soft)"/>
    <use href="#ornament" x="-1" y="-1.1" stroke="#fffef8"/><use href="#ornament" stroke="#e6cf9c"/>
  </g>
  <path d="${KEYHOLE_PATH}" fill="url(#depth)"/>`);

export const drawHideSprites = () => ({
  vortex: renderSquarePng(320, getVortexColor),
  ripple: renderSquarePng(200, getRippleColor),
  escutcheon: drawEscutcheon(),
});
