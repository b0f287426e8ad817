import { deburr } from 'es-toolkit';

/** Returns the form used to compare text: lower case, without accents. */
export const foldText = (text) => deburr(text).toLowerCase();

export const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();

export const splitLines = (text) => text.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/);

/** Cuts `text` to at most `maxLength` UTF-16 units without splitting a surrogate pair. */
export const truncateText = (text, maxLength) => text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
