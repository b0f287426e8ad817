import { compact } from 'es-toolkit';
import { findIncantation } from '../../content/incantations.js';
import { formatLocalDate, formatLocalTime } from '../../utils/dates.js';
import { formatCount, splitLines } from '../../utils/text.js';

// The format is described in docs/export.md.

const FULL_DATE_PATTERN = 'EEEE d MMMM yyyy';

// Any control character except tab. Some viewers would break the line or move the cursor at one.
const CONTROL_CHARACTER = /(?!\t)\p{Cc}/gu;
const REPLACEMENT_CHARACTER = '\uFFFD';

const NOTE_BY_REPLY_KIND = {
  firstLine: 'He wrote first, while you were away.',
  drawingComment: 'About your drawing.',
  memoria: 'Called back by memoria.',
};

const NOTE_BY_REPLY_STATUS = {
  pending: 'Still waiting for his reply.',
  failed: 'His reply did not arrive.',
};

/** Prefixes every line, so that no line of `text` can equal a heading, label or note. */
const quoteText = (text) => splitLines(text)
  .map((line) => (line ? `> ${line.replace(CONTROL_CHARACTER, REPLACEMENT_CHARACTER)}` : '>'))
  .join('\n');

const formatBlock = (label, text, notes) =>
  compact([label, text && quoteText(text), ...compact(notes).map((note) => `[${note}]`)]).join('\n');

const formatUserBlock = ({ recognizedText, drawing, isAnimated, effectsApplied }) =>
  formatBlock('You:', recognizedText, [
    drawing && (isAnimated ? 'A drawing, brought to life.' : 'A drawing.'),
    ...effectsApplied.map((effect) => `Spell cast: ${findIncantation(effect).word}.`),
  ]);

const formatReplyBlock = ({ text, kind, status, isHidden }) =>
  formatBlock('Reply:', text, [
    NOTE_BY_REPLY_KIND[kind],
    NOTE_BY_REPLY_STATUS[status],
    isHidden && 'You hid this reply in the diary.',
  ]);

const joinParagraphs = (paragraphs) => compact(paragraphs).map((paragraph) => `\n${paragraph}\n`).join('');

export const getExportFileName = (localDate) => `inkwake-${localDate}.txt`;

export const formatExportHeader = ({ pageCount, localDate }) => [
  'INKWAKE',
  'A diary, with the replies of Ambrose Thackeray Vell',
  `${formatCount(pageCount, 'page')}, exported on ${formatLocalDate(localDate, FULL_DATE_PATTERN)}\n`,
].join('\n');

export const formatDateHeading = (localDate) => {
  const heading = formatLocalDate(localDate, FULL_DATE_PATTERN);
  return `\n\n${heading}\n${'='.repeat(heading.length)}\n`;
};

/** `entry` is null for a damaged record. */
export const formatEntry = (entry) => {
  if (!entry) {
    return joinParagraphs(['--- Time unknown ---', '[This page is damaged and could not be read.]']);
  }
  return joinParagraphs([
    `--- ${formatLocalTime(entry.localTime)} ---`,
    entry.type === 'page' && formatUserBlock(entry),
    ...entry.replies.map(formatReplyBlock),
  ]);
};
