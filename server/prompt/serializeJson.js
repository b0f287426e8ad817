// Model servers tokenize text such as <|im_start|> or [INST] as a real turn boundary, wherever it appears.
const ANGLE_TOKEN_START = /<(?=[^\s\d])/g;
const SQUARE_TOKEN_START = /\[(?=\/?[A-Z_]+\])/g;

/** Serializes `value` on one line, so that no string in it can end the data or open a new chat turn. */
export const serializeJson = (value) =>
  JSON.stringify(value).replace(ANGLE_TOKEN_START, '\\u003c').replace(SQUARE_TOKEN_START, '\\u005b');
