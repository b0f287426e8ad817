// Names of the files in recogniser/model/, which the native projects bundle as assets.
export const MODEL_FILE_NAME = 'recognition.onnx';
export const CHARACTER_LIST_FILE_NAME = 'characters.txt';

/** Parses a PaddleOCR dictionary file, which has one character on each line. */
export const parseCharacterList = (text) => text.split(/\r?\n/).filter((line) => line !== '');
