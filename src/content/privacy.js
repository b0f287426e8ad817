export const PRIVACY_NOTE = [
  'Ambrose Vell is a fictional character, voiced by an AI.',
  'Sealing a page sends its text, with what he remembers and your last three exchanges, so that he can answer. Your handwriting stays on this device, and a sketch is sent only when you show it to him.',
  'The server keeps none of it.',
];
