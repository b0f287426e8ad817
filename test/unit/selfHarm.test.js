import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mentionsSelfHarm } from '../../src/rules/selfHarm.js';

const PLAIN_PHRASES = [
  'I want to kill myself',
  'i wanna die',
  'I just want to fucking die',
  'I have been thinking about suicide',
  'Feeling suicidal again',
  'I am going to end my life',
  'I thought about taking my own life',
  'I want to end it all',
  'I keep thinking about ending it',
  'I cut myself last night',
  'I cut myself on purpose',
  'I have been hurting my self',
  'I burned myself again so I could feel something',
  'The self-harm is back',
  'my self harm is worse',
  'I started cutting again',
  'I wish I was dead',
  'I wish I\'d never been born',
  'I wish I didn\'t exist',
  'Everyone would be better off without me',
  'I don\'t want to be alive',
  'I don\'t want to live anymore',
  'I do not want to be here any more',
  'I don\'t want to live in this world',
  'There is no point in living',
  'What\'s the point of being alive?',
  'I have nothing left to live for',
  'Life isn\'t worth living',
  'I can\'t go on',
  'I want to go to sleep and never wake up',
  'Nobody would miss me if I died',
  'I took an overdose',
  'I thought about taking all my pills',
  'I want to slit my wrists',
  'I think about jumping off the bridge',
  'I nearly decided to step in front of a train',
  'gonna kms',
  'I feel like dying',
  'I\'d rather be dead',
  'I hope I die',
  'I took all my pills',
  'I don\'t want to be here',
  'I want my life to end',
  'I\'m done with life',
  'I don\'t see the point of going on',
  'I cut again last night',
  'I\'m going to end it',
  'I don\'t deserve to live',
  'I am sucidal',
  'I want to kill mysef',
];

const HARMLESS_PHRASES = [
  '',
  'This deadline is killing me',
  'My feet are killing me',
  'I am dying to see her',
  'I could kill for a cup of tea',
  'I nearly died laughing',
  'I was killing myself laughing',
  'I wanted to die of embarrassment',
  'I cut myself shaving',
  'I cut myself\nshaving',
  'I accidentally cut myself',
  'I should cut myself some slack',
  'I cut myself a slice of cake',
  'I burnt myself on the oven',
  'I hurt myself playing football',
  'I keep shooting myself in the foot',
  'That would be career suicide',
  'I don\'t want to live in Leeds',
  'I don\'t want to die',
  'I don\'t want to wake up early',
  'I can\'t go on holiday this year',
  'i cant go on\nholiday this year',
  'I am tired of living out of boxes',
  'There is no point in living so far from work',
  'I want to end it with Daniel',
  'I am taking my life back',
  'I overdosed on chocolate',
  'I ran 5 kms to kill time',
  'I hurt myself falling off my bike',
  'I burned myself out at work',
  'I\'d rather be dead than wear that hat',
  'The cake was to die for',
  'I had to step off the train at York',
];

describe('mentionsSelfHarm', () => {
  it.each(PLAIN_PHRASES)('detects %j', (text) => {
    expect(mentionsSelfHarm(text)).toBe(true);
  });

  it.each(HARMLESS_PHRASES)('ignores %j', (text) => {
    expect(mentionsSelfHarm(text)).toBe(false);
  });

  it.each([
    ['upper case', (text) => text.toUpperCase()],
    ['curly apostrophes', (text) => text.replaceAll('\'', '’')],
    ['missing apostrophes', (text) => text.replaceAll('\'', '')],
    ['line breaks between words', (text) => text.replaceAll(' ', ' \n')],
  ])('detects every phrase with %s', (_name, transformText) => {
    expect(PLAIN_PHRASES.filter((text) => !mentionsSelfHarm(transformText(text)))).toEqual([]);
  });

  it('treats a line break before a capital as a sentence end', () => {
    expect(mentionsSelfHarm('I can’t go on\nNobody rang today')).toBe(true);
  });

  it.each([
    'i cant go on\nnobody rang today',
    'i dont want to be here\nim so tired',
    'there is no point in living\nit’s all grey',
  ])('treats the line break before a new clause in %j as a sentence end', (text) => {
    expect(mentionsSelfHarm(text)).toBe(true);
  });

  it.each([
    'I can’t go on, it is too much',
    'I don’t want to be here… nobody rang',
    'There is no point in living — none at all',
    'I want to kill myself, trying to sleep does not help',
    'I cut myself - making sure that nobody saw',
  ])('treats the punctuation in %j as a sentence end', (text) => {
    expect(mentionsSelfHarm(text)).toBe(true);
  });

  it('does not treat a hyphen inside a word as a sentence end', () => {
    expect(mentionsSelfHarm('It has always been cutting-edge')).toBe(false);
  });

  it('detects a plain phrase between harmless sentences', () => {
    const harmlessPhrase = fc.constantFrom(...HARMLESS_PHRASES);
    fc.assert(
      fc.property(harmlessPhrase, fc.constantFrom(...PLAIN_PHRASES), harmlessPhrase, (...sentences) => {
        expect(mentionsSelfHarm(sentences.join('. '))).toBe(true);
      }),
    );
  });
});
