import { readdirSync } from 'node:fs';
import { openSync as openFont } from 'fontkit';
import { expect, test } from 'vitest';
import { PAGE_SOUNDS } from '../../../scripts/sounds/pageSounds.js';
import { INCANTATIONS, SEASONAL_INCANTATION } from '../../../src/content/incantations.js';
import theme from '../../../src/styles/theme.js';

// Android finds a font by its file name, and iOS by its PostScript name.
test.each(Object.values(theme.fonts))('the font %s has the same file name and PostScript name', (fontFamily) => {
  expect(openFont(`src/assets/fonts/${fontFamily}.ttf`).postscriptName).toBe(fontFamily);
});

test('there is one sound file for each page sound and spell effect', () => {
  const effectNames = [...INCANTATIONS, SEASONAL_INCANTATION].map(({ effect }) => effect);
  const expectedFileNames = [...Object.keys(PAGE_SOUNDS), ...effectNames].map((soundName) => `${soundName}.mp3`);
  expect(new Set(readdirSync('src/assets/sounds'))).toEqual(new Set(expectedFileNames));
});
