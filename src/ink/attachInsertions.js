import { getCentreLineY } from './centreLine.js';

// Distances are in letter heights of the host line.
const MAX_INSERTION_RISE = 1.7;
const MIN_INSERTION_INDENT = 0.5;
const MAX_INSERTION_WIDTH_FRACTION = 0.6;

/** An insertion is a short line, close above `host`, that was written after the host's ink to its right. */
const isInsertion = (line, host) => {
  const { x, y } = line.centreLine;
  const rise = (getCentreLineY(host.centreLine, x) - y) / host.letterHeight;
  return rise > 0 && rise < MAX_INSERTION_RISE
    && line.bounds.minX > host.bounds.minX + MIN_INSERTION_INDENT * host.letterHeight
    && line.bounds.maxX - line.bounds.minX < MAX_INSERTION_WIDTH_FRACTION * (host.bounds.maxX - host.bounds.minX)
    && host.strokes.some((stroke) => stroke.centreX > x && stroke.index < line.strokes[0].index);
};

/** Moves each word that was added above a line into that line's `insertions`. `lines` are sorted top to bottom. */
export const attachInsertions = (lines) => {
  const hosts = [];
  for (const line of [...lines].reverse()) {
    const host = hosts[hosts.length - 1];
    if (host && isInsertion(line, host)) {
      host.insertions.push(line);
    } else {
      hosts.push({ ...line, insertions: [] });
    }
  }
  return hosts.reverse();
};
