import { cartesianProduct, range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { CHAPTER_COUNT } from '../../../src/constants/limits.js';
import { ALL_CHAPTERS, getChapter, SEASONAL_CHAPTERS, STORY_CHAPTERS } from '../../../src/content/chapters/index.js';
import { getDecisions, getVisibleBlocks, isDecision } from '../../../src/rules/chapterScript.js';

const getOptionIds = (decision) => decision.options.map((option) => option.id);
const getPassages = (blocks) => blocks.filter((block) => !isDecision(block));
const getText = (blocks) => getPassages(blocks).map((passage) => passage.text).join(' ');
const countWords = (blocks) => getText(blocks).split(/\s+/).filter((token) => /\w/.test(token)).length;

/** Returns the decisions of earlier chapters that a passage of `chapter` depends on. */
const getPriorDecisions = (chapter) => {
  const requiredIds = chapter.blocks.map((block) => block.requires);
  return STORY_CHAPTERS
    .filter(({ chapterNo }) => chapterNo < chapter.chapterNo)
    .flatMap(getDecisions)
    .filter((decision) => getOptionIds(decision).some((id) => requiredIds.includes(id)));
};

/** Returns the visible blocks for every combination of the chapter's own choices and relevant earlier ones. */
const listPaths = (chapter) => {
  const allChoices = cartesianProduct(...getDecisions(chapter).map(({ options }) => range(options.length)));
  const allPriorOptionIds = cartesianProduct(...getPriorDecisions(chapter).map(getOptionIds));
  return cartesianProduct(allChoices, allPriorOptionIds)
    .map(([choices, priorOptionIds]) => getVisibleBlocks(chapter, choices, priorOptionIds));
};

describe.each(ALL_CHAPTERS)('chapter $chapterNo', (chapter) => {
  const paths = listPaths(chapter);

  it('offers two or three options at each decision', () => {
    for (const { options } of getDecisions(chapter)) {
      expect(options.length).toBeOneOf([2, 3]);
    }
  });

  it('has no dead end: a passage follows every decision on every path', () => {
    const followingBlocks = paths.flatMap((path) => path.flatMap((block, index) => (
      isDecision(block) ? [path[index + 1]] : []
    )));
    for (const block of followingBlocks) {
      expect(block).toHaveProperty('text');
    }
  });

  it('has no unreachable passage', () => {
    expect(new Set(paths.flatMap(getPassages))).toEqual(new Set(getPassages(chapter.blocks)));
  });

  it('has no choice without an effect: every path has different text', () => {
    expect(uniq(paths.map(getText))).toHaveLength(paths.length);
  });

  it('closes every italic span within its paragraph', () => {
    const paragraphs = getPassages(chapter.blocks).flatMap((passage) => passage.text.split('\n\n'));
    expect(paragraphs.filter((paragraph) => paragraph.split('_').length % 2 === 0)).toEqual([]);
  });

  it('opens no quotation with a closing quotation mark', () => {
    expect(getText(chapter.blocks)).not.toMatch(/\s[’”]/);
  });

  it('starts with a letter for the drop capital', () => {
    expect(chapter.blocks[0].text.trim()).toMatch(/^[A-Z]/);
  });
});

describe.each(STORY_CHAPTERS)('story chapter $chapterNo', (chapter) => {
  it('has at least three decisions', () => {
    expect(getDecisions(chapter).length).toBeGreaterThanOrEqual(3);
  });

  it('has 700 to 1,000 words on every path', () => {
    expect(listPaths(chapter).map(countWords).filter((count) => count < 700 || count > 1000)).toEqual([]);
  });

  it('has a summary for every option', () => {
    expect(getDecisions(chapter).flatMap(({ options }) => options).filter((option) => !option.summary)).toEqual([]);
  });
});

describe('the chapter set', () => {
  it('numbers the story chapters from 1 to CHAPTER_COUNT', () => {
    expect(STORY_CHAPTERS.map(({ chapterNo }) => chapterNo)).toEqual(range(1, CHAPTER_COUNT + 1));
  });

  it('uses each option id once', () => {
    const optionIds = ALL_CHAPTERS.flatMap(getDecisions).flatMap(getOptionIds);
    expect(uniq(optionIds)).toEqual(optionIds);
  });

  it.each(STORY_CHAPTERS.slice(1))('makes chapter $chapterNo depend on an earlier chapter', (chapter) => {
    expect(getPriorDecisions(chapter)).not.toEqual([]);
  });

  it.each(SEASONAL_CHAPTERS)('keeps seasonal chapter $chapterNo between 250 and 450 words', (chapter) => {
    expect(listPaths(chapter).map(countWords).filter((count) => count < 250 || count > 450)).toEqual([]);
  });

  it('names the hidden word in a seasonal chapter', () => {
    expect(getText(getChapter(103).blocks)).toContain('vespers');
  });
});
