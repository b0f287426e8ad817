import CRC32 from 'crc-32';
import { strToU8, zlibSync } from 'fflate';

// The PNG libraries need Node streams or a Latin-1 TextDecoder, and Hermes has neither.

const SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];
const GREYSCALE_8_BIT_HEADER = [8, 0, 0, 0, 0];

const encodeUint32 = (value) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

const encodeChunk = (type, data) => {
  const body = [...strToU8(type), ...data];
  return [...encodeUint32(data.length), ...body, ...encodeUint32(CRC32.buf(body))];
};

export const encodeGreyscalePng = (pixels, width, height) => {
  // Each scanline starts with its filter type, which is left at 0 (none).
  const scanlines = new Uint8Array((width + 1) * height);
  for (let row = 0; row < height; row++) {
    scanlines.set(pixels.subarray(row * width, (row + 1) * width), row * (width + 1) + 1);
  }
  return Uint8Array.from([
    ...SIGNATURE,
    ...encodeChunk('IHDR', [...encodeUint32(width), ...encodeUint32(height), ...GREYSCALE_8_BIT_HEADER]),
    ...encodeChunk('IDAT', zlibSync(scanlines, { level: 3 })),
    ...encodeChunk('IEND', []),
  ]);
};
