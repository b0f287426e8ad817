import CRC32 from 'crc-32';

// The layout is described in docs/storage.md.
const FORMAT_VERSION = 1;
const CHECKSUM_BYTE_COUNT = 4;
const POINT_SCALES = [10, 10, 50];

const writeInteger = (bytes, integer) => {
  let remaining = (integer << 1) ^ (integer >> 31);
  while (remaining > 0x7f) {
    bytes.push((remaining & 0x7f) | 0x80);
    remaining >>>= 7;
  }
  bytes.push(remaining);
};

const createIntegerReader = (bytes) => {
  let offset = 0;
  return () => {
    let zigzag = 0;
    let byte = 0x80;
    for (let shift = 0; byte & 0x80; shift += 7) {
      byte = bytes[offset++];
      zigzag |= (byte & 0x7f) << shift;
    }
    return (zigzag >>> 1) ^ -(zigzag & 1);
  };
};

/** @param {{points: number[][], isSketch: boolean}[]} strokes Each point is [x, y, pressure]. */
export const encodeStrokes = (strokes) => {
  const body = [];
  writeInteger(body, FORMAT_VERSION);
  writeInteger(body, strokes.length);
  for (const { points, isSketch } of strokes) {
    writeInteger(body, isSketch ? 1 : 0);
    writeInteger(body, points.length);
    const previous = [0, 0, 0];
    for (const point of points) {
      for (let axis = 0; axis < POINT_SCALES.length; axis++) {
        const quantised = Math.round(point[axis] * POINT_SCALES[axis]);
        writeInteger(body, quantised - previous[axis]);
        previous[axis] = quantised;
      }
    }
  }
  const bytes = new Uint8Array(CHECKSUM_BYTE_COUNT + body.length);
  bytes.set(body, CHECKSUM_BYTE_COUNT);
  new DataView(bytes.buffer).setInt32(0, CRC32.buf(body));
  return bytes;
};

/** Returns strokes whose `id` is their index. Throws if `bytes` is truncated, altered or of another version. */
export const decodeStrokes = (bytes) => {
  const body = bytes.subarray(CHECKSUM_BYTE_COUNT);
  if (body.length === 0 || new DataView(bytes.buffer, bytes.byteOffset).getInt32(0) !== CRC32.buf(body)) {
    throw new Error(`Stroke data of ${bytes.length} bytes failed its CRC-32 check.`);
  }
  const readInteger = createIntegerReader(body);
  const version = readInteger();
  if (version !== FORMAT_VERSION) {
    throw new Error(`Stroke data has format version ${version}; expected ${FORMAT_VERSION}.`);
  }
  return Array.from({ length: readInteger() }, (_value, id) => {
    const isSketch = readInteger() === 1;
    const quantised = [0, 0, 0];
    const points = Array.from({ length: readInteger() }, () => POINT_SCALES.map((scale, axis) => {
      quantised[axis] += readInteger();
      return quantised[axis] / scale;
    }));
    return { id, points, isSketch };
  });
};
