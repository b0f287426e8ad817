import { PALETTE } from './palette.js';
import { createTextPath, transformPath } from './paths.js';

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
