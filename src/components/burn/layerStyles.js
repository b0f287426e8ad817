import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';

/** A composited layer under a rotated clip needs an offscreen pass in a browser, which costs more than repainting. */
export const getLayerStyle = (geometry) => (geometry.angle === 0 ? COMPOSITED_LAYER : { position: 'absolute' });

/** Returns the layout of a `width` by `height` box centred on the sheet. */
export const getCenteredBox = (geometry, width, height) => ({
  left: (geometry.width - width) / 2,
  top: (geometry.height - height) / 2,
  width,
  height,
});
