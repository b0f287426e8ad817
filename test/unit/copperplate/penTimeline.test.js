import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { layoutSheet, normalizeStreamedText } from '../../../src/copperplate/pagination.js';
import { getPenPasses, getPenPosition, scheduleWords } from '../../../src/copperplate/penTimeline.js';
import { mixedText } from './arbitraries.js';

const FORMAT = { width: 880, height: Infinity, fontSize: 48 };
const FIFTY_WORDS = 'A harbour! I have not smelt salt water since the spring of 1887, when these boards closed over '
  + 'me. You told me once that your sister keeps bees, and that you owe her a letter. Pray, have you begun it? '
  + 'I should dearly like to know what she writes.';

const scheduleText = (text, isTextComplete = true) => scheduleWords(
  layoutSheet({ text: normalizeStreamedText(text), isTextComplete, startIndex: 0, format: FORMAT }).words,
);

describe('scheduleWords', () => {
  it('starts the first letter at time 0', () => {
    expect(scheduleText('  W', false)[0].letters[0].startTime).toBe(0);
  });

  it.each(['ink', 'tea', 'jam', 'été'])('defers the first mark of "%s" until the last letter has been drawn', (text) => {
    const [{ letters }] = scheduleText(text);
    expect(letters[0].deferredStartTime).toBeGreaterThan(letters.at(-1).startTime);
  });

  it('draws deferred strokes before the next word', () => {
    const [first, second] = scheduleText('it rains');
    expect(first.letters[1].endTime).toBeLessThan(second.startTime);
  });

  it('does not schedule the deferred strokes of a word that may grow', () => {
    expect(scheduleText('It', false)[0].letters[1].deferredStartTime).toBe(Infinity);
  });

  it('takes 12 to 15 seconds for fifty words', () => {
    const { endTime } = scheduleText(FIFTY_WORDS).at(-1);
    expect(endTime).toBeGreaterThan(12_000);
    expect(endTime).toBeLessThan(15_000);
  });

  it('never reschedules a stroke when text is appended', () => {
    fc.assert(fc.property(mixedText, fc.nat(60), (text, length) => {
      const getStartTimes = (words) => getPenPasses(words).map((pass) => pass.startTime);
      const before = getStartTimes(scheduleText(text.slice(0, length), false));
      expect(getStartTimes(scheduleText(text)).slice(0, before.length)).toEqual(before);
    }));
  });
});

describe('getPenPosition', () => {
  it('is null before the first stroke', () => {
    expect(getPenPosition(getPenPasses(scheduleText('a')), 0)).toBeNull();
  });

  it('ends on the dot of an initial i', () => {
    const words = scheduleText('immense');
    expect(getPenPosition(getPenPasses(words), words[0].endTime).x).toBeLessThan(words[0].letters[2].x);
  });
});
