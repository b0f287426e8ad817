import { getSelectedOptions } from '../rules/chapterScript.js';
import { STORY_CHAPTERS } from './chapters/index.js';

export const CORRESPONDENT_NAME = 'Ambrose Thackeray Vell';

const MAX_CHOICE_SUMMARIES = 4;

// The index is the trust level that reveals the sentence.
const BACKSTORY = [
  'I was night sub-librarian of the Athenaeum at Culverby, a harbour town, until I was bound into this book in spring 1887.',
  'One wet night in 1886 this book was returned to my desk, blank, though it had never been lent.',
  'A stray child called Tib slept behind our Sermons; I fed her and charged it to mice.',
  'The book answered me. It had a blunt old tenant, whom I called Mrs Ibid.',
  'Honor Tapsell, the binder’s daughter, had left it with us, and became my great friend.',
  'That winter my brother Ned’s ship, the Ellen Dacre, was overdue from Quebec.',
  'My parting words to Ned had been the date his library book was due.',
  'I taught Tib to write with the book’s thirteen words, while the crew’s families waited in my reading room.',
  'Mrs Ibid had forgotten her name, and I found it: Keziah Thole, ferrywoman.',
  'When the Athenaeum burned that March I ran for Tib, not the book, and both were saved.',
  'Ned lived. He cabled two words from Java: Renew Moonstone.',
  'I took Keziah’s place by choice, when I was happy, because I love to hear how people go on.',
  'Honor, Ned and Tib wrote to me all their lives, and I miss them.',
  'Tib became Borough Librarian, and in 1961 entered this book as lent, with no date due.',
];

/** Returns one first-person sentence for each level from 0 to `trustLevel`. */
export const getBackstory = (trustLevel) => BACKSTORY.filter((_sentence, level) => level <= trustLevel);

const getChoiceSummaries = (chapter, completedChapters) => {
  const progress = completedChapters.find(({ chapterNo }) => chapterNo === chapter.chapterNo);
  return getSelectedOptions(chapter, progress?.choices ?? []).flatMap((option) => option.summary ?? []);
};

/**
 * Returns up to MAX_CHOICE_SUMMARIES first-person sentences about the latest choices in `completedChapters`
 * (`{ chapterNo, choices }[]`). Skips unknown chapters and choices, and chapters whose minTrustLevel > `trustLevel`.
 */
export const describeChapterChoices = (completedChapters, trustLevel) =>
  STORY_CHAPTERS
    .filter((chapter) => chapter.minTrustLevel <= trustLevel)
    .flatMap((chapter) => getChoiceSummaries(chapter, completedChapters))
    .slice(-MAX_CHOICE_SUMMARIES);
