import { INK_DIRECTORY } from '../../constants/storageKeys.js';
import { decodeStrokes, encodeStrokes } from '../../ink/strokeCodec.js';
import { logFailure } from '../../utils/logger.js';
import { getAdapters } from '../adapters.js';

const getInkPath = (pageId) => `${INK_DIRECTORY}/${pageId}.ink`;

export const writeInk = (pageId, strokes) => getAdapters().files.writeBytes(getInkPath(pageId), encodeStrokes(strokes));

export const deleteInk = (pageId) => getAdapters().files.deletePath(getInkPath(pageId));

/** Resolves to the entry's strokes, or to null when its file is missing or corrupt. */
export const readInk = async ({ id, strokeCount }) => {
  if (strokeCount === 0) {
    return [];
  }
  try {
    return decodeStrokes(await getAdapters().files.readBytes(getInkPath(id)));
  } catch (error) {
    logFailure('readInk', error);
    return null;
  }
};
