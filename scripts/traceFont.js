import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { open as openFont } from 'fontkit';
import { buildFontData } from './fontTracing/buildFontData.js';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

const FONT_PATH = resolvePath('../src/assets/fonts/PinyonScript-Regular.ttf');
const WAYPOINTS_PATH = resolvePath('./fontTracing/waypoints.json');
const FONT_DATA_PATH = resolvePath('../src/assets/copperplate/pinyonScript.json');
const CONTACT_SHEET_PATH = resolvePath('../build/contact-sheet.png');

const writeFontData = async () => {
  const waypoints = JSON.parse(await readFile(WAYPOINTS_PATH, 'utf8'));
  const fontData = buildFontData(await openFont(FONT_PATH), waypoints);
  await writeFile(FONT_DATA_PATH, `${JSON.stringify(fontData, null, 2)}\n`);
  console.log(`Wrote ${Object.keys(fontData.glyphs).length} glyphs (${fontData.shapes.length} shapes) to ${FONT_DATA_PATH}`);
};

const writeContactSheet = async (characters) => {
  // Imported on demand: the module reads FONT_DATA_PATH, which tracing must not depend on.
  const { renderContactSheet } = await import('./fontTracing/contactSheet.js');
  await mkdir(dirname(CONTACT_SHEET_PATH), { recursive: true });
  await writeFile(CONTACT_SHEET_PATH, renderContactSheet([...characters.normalize('NFC').replaceAll(' ', '')]));
  console.log(`Wrote ${CONTACT_SHEET_PATH}`);
};

try {
  const { values } = parseArgs({ options: { 'contact-sheet': { type: 'string' } } });
  await (values['contact-sheet'] ? writeContactSheet(values['contact-sheet']) : writeFontData());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
