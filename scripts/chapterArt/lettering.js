import { fileURLToPath } from 'node:url';
import { openSync } from 'fontkit';
import { PALETTE } from './palette.js';
import { transformPath } from './paths.js';

/** Returns the outline of `text`, centred on x = 0 with its baseline on y = 0. */
export const createTextPath = (text, fontName, fontSize) => {
  const font = openSync(fileURLToPath(new URL(`../../src/assets/fonts/${fontName}.ttf`, import.meta.url)));
  const { glyphs, positions, advanceWidth } = font.layout(text);
  const scale = fontSize / font.unitsPerEm;
  let cursorX = -advanceWidth / 2;
  let path = '';
  glyphs.forEach((glyph, index) => {
    path += glyph.path.translate(cursorX, 0).scale(scale, -scale).toSVG();
    cursorX += positions[index].xAdvance;
  });
  return path;
};

export const drawScript = (canvas, text, { fontSize, color = PALETTE.brown, opacity = 1, ...transform }) => {
  const outline = transformPath(createTextPath(text, 'PinyonScript-Regular', fontSize), transform);
  canvas.fillPath(outline, color, opacity);
  canvas.strokePath(outline, 0.6, color, opacity);
};

export const drawLettering = (canvas, text, { fontSize, color = PALETTE.brown, ...transform }) => {
  const outline = transformPath(createTextPath(text, 'CrimsonPro-Regular', fontSize), transform);
  canvas.fillPath(outline, color);
  canvas.strokePath(outline, fontSize / 36, color);
};
