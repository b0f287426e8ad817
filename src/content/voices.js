// After changing `text` or `hand`, run scripts/traceVoices.js.
// A hand is a single-line font, an added `slant`, and an `unsteadiness` in ems.
export const VOICES = [
  {
    author: 'A monk',
    text: 'It is getting dark, and my feet are cold,\nand there is the bell.',
    hand: { font: 'HersheyGothEnglish', slant: 0, unsteadiness: 0.012 },
    ink: { color: '#5e3410', width: 1.15, fontSize: 31 },
  },
  {
    author: 'Ned',
    text: 'Whale! Port bow. Now.\nOh Ambrose!',
    hand: { font: 'HersheyScriptMed', slant: 0.18, unsteadiness: 0.03 },
    ink: { color: '#0f4560', width: 1.25, fontSize: 36 },
  },
  {
    author: 'Honor',
    text: 'Four o\'clock.\nSewing holding?',
    hand: { font: 'EMSFelix', slant: 0, unsteadiness: 0.006 },
    ink: { color: '#1f5232', width: 1.7, fontSize: 36 },
  },
  {
    author: 'Mr Pybus',
    text: 'Wind SW, light.',
    hand: { font: 'HersheySans1', slant: 0.1, unsteadiness: 0.05 },
    ink: { color: '#1c1815', width: 2.6, fontSize: 34 },
  },
  {
    author: 'Tib',
    text: 'HOW DO YOU SPELL\nNESSESARY',
    hand: { font: 'EMSTech', slant: -0.05, unsteadiness: 0.05 },
    ink: { color: '#4c4a50', width: 1.8, fontSize: 25 },
  },
  {
    author: 'A farmer',
    text: 'Is the hay in?',
    hand: { font: 'EMSAllure', slant: 0, unsteadiness: 0.015 },
    ink: { color: '#7a3d12', width: 1.7, fontSize: 46 },
  },
  {
    author: 'A girl from Hull',
    text: 'I have got\nnew boots!',
    hand: { font: 'EMSTech', slant: -0.22, unsteadiness: 0.075 },
    ink: { color: '#b02e26', width: 3, fontSize: 33 },
  },
  {
    author: 'A stretcher-bearer',
    text: 'Sorry about the dent.',
    hand: { font: 'HersheyScript1', slant: -0.4, unsteadiness: 0.025 },
    ink: { color: '#56307e', width: 1.4, fontSize: 30 },
  },
];

export const CLOSING_LINE = 'There; the bell has stopped. It is only you and I again.';
