import fc from 'fast-check';

const FRAGMENTS = [
  'a',
  'it',
  'harbour',
  'W',
  'jolly',
  'mmmmmmmmmmmm',
  '1887',
  'Łódź',
  '.',
  ',',
  '’',
  '-',
  '—',
  ' ',
  ' ',
  ' ',
  '  ',
  '\t',
  '\n',
  '\r\n',
  '\n\n',
  '\u00ad',
  '\u200b',
  '李',
  '。',
  '🙂',
  'Привет',
  'שלום',
  'مرحبا',
];

export const mixedText = fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 50, size: 'max' })
  .map((fragments) => fragments.join(''));

export const lineWidth = fc.integer({ min: 150, max: 900 });
