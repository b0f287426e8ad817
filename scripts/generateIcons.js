// Renders the app icons and launch images of both platforms from icons/seal.svg.
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { encode } from 'fast-png';
import theme from '../src/styles/theme.js';

const SEAL_SVG = readFileSync(new URL('./icons/seal.svg', import.meta.url), 'utf8');
const IOS_DIRECTORY = new URL('../ios/Inkwake/Images.xcassets/', import.meta.url);
const ANDROID_DIRECTORY = new URL('../android/app/src/main/res/', import.meta.url);
const IOS_SCALES = [2, 3];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const SQUARE_BACKGROUND = '<rect width="100" height="100" fill="url(#night)"/>';
const ROUND_BACKGROUND = '<circle cx="50" cy="50" r="48" fill="url(#night)"/>';

const renderSeal = ({ size, sealScale, background = '' }) => {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      <radialGradient id="night" cx="0.4" cy="0.3" r="0.8">
        <stop offset="0" stop-color="${theme.colors.nightHighest}"/>
        <stop offset="1" stop-color="${theme.colors.night}"/>
      </radialGradient>
      ${background}
      <g transform="translate(50 50) scale(${sealScale}) translate(-50 -50)">${SEAL_SVG}</g>
    </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render();
};

// The App Store rejects an icon that has an alpha channel.
const encodeOpaquePng = ({ width, height, pixels }) => (
  encode({ width, height, channels: 3, data: pixels.filter((_, index) => index % 4 !== 3) })
);

const appIcon = renderSeal({ size: 1024, sealScale: 0.86, background: SQUARE_BACKGROUND });
writeFileSync(new URL('AppIcon.appiconset/AppIcon.png', IOS_DIRECTORY), encodeOpaquePng(appIcon));

for (const scale of IOS_SCALES) {
  const launchImage = renderSeal({ size: 160 * scale, sealScale: 0.9 });
  writeFileSync(new URL(`LaunchSeal.imageset/LaunchSeal@${scale}x.png`, IOS_DIRECTORY), launchImage.asPng());
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const legacyIcon = renderSeal({ size: 48 * scale, sealScale: 0.88, background: ROUND_BACKGROUND });
  // An adaptive icon is 108 dp wide, and a launcher may mask everything outside the central 66 dp.
  const foreground = renderSeal({ size: 108 * scale, sealScale: 0.62 });
  writeFileSync(new URL(`mipmap-${density}/ic_launcher.png`, ANDROID_DIRECTORY), legacyIcon.asPng());
  writeFileSync(new URL(`mipmap-${density}/ic_launcher_foreground.png`, ANDROID_DIRECTORY), foreground.asPng());
}
