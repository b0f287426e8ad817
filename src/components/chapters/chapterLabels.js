import { isSeasonalChapter } from '../../rules/chapters.js';

export const getChapterLabel = (chapterNo) => (isSeasonalChapter(chapterNo) ? 'October memory' : `Chapter ${chapterNo}`);
