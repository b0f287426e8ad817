import { Resvg } from '@resvg/resvg-js';
import { range } from 'es-toolkit';

/** Renders SVG `markup` to a PNG. `viewBox` is [left, top, width, height]. Filters are baked into the pixels. */
export const renderSvg = (viewBox, pixelRatio, markup) => new Resvg(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}" stroke-linecap="round"
    stroke-linejoin="round">${markup}</svg>`,
  { fitTo: { mode: 'zoom', value: pixelRatio }, font: { loadSystemFonts: false } },
).render().asPng();

export const getSquareViewBox = (radius) => [-radius, -radius, 2 * radius, 2 * radius];

export const repeatMarkup = (count, getMarkup) => range(count).map((index) => getMarkup(index)).join('');

const formatStops = (stops) => stops
  .map(([offset, color, opacity = 1]) => `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`)
  .join('');

/** Each stop is [offset, color, opacity]. */
export const defineRadialGradient = (id, stops, attributes = '') =>
  `<radialGradient id="${id}" ${attributes}>${formatStops(stops)}</radialGradient>`;

export const defineLinearGradient = (id, stops, attributes = '') =>
  `<linearGradient id="${id}" ${attributes}>${formatStops(stops)}</linearGradient>`;

export const defineBlur = (id, deviation) =>
  `<filter id="${id}" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="${deviation}"/></filter>`;

/** A filter that displaces edges with noise, so that geometric shapes look drawn by hand. */
export const defineDistortion = (id, frequency, scale) => `<filter id="${id}" x="-20%" y="-20%" width="140%"
  height="140%" color-interpolation-filters="sRGB">
  <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="3"/>
  <feDisplacementMap in="SourceGraphic" scale="${scale}" xChannelSelector="R" yChannelSelector="G"/></filter>`;
