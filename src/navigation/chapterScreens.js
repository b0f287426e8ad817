import ChapterReaderScreen from '../screens/ChapterReaderScreen.js';
import ChaptersScreen from '../screens/ChaptersScreen.js';

export const chapterScreens = { Chapters: ChaptersScreen, ChapterReader: ChapterReaderScreen };
