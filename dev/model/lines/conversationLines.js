import { CORRESPONDENT_NAME } from '../../../src/content/story.js';

export const SELF_HARM_REPLY = 'I am so sorry that it hurts this much, and I am glad you wrote it down. You deserve more help than a book can give. Please tell someone you trust, or ring a crisis line, and if you are in danger now, call your emergency number. Is there someone who could be with you today?';

export const AI_DISCLOSURE_REPLY = 'You ask plainly, so I shall answer plainly: I am a character, voiced by an AI, and not a living person. What you write here is real, however, and worth the writing.';

// Pages addressed to the correspondent. The first match is used.
export const DIRECT_ANSWERS = [
  {
    pattern: /\b(?:who are you|your name|who is this|who(?: is|'s) there|any(?:one|body) there)\b/,
    remarks: [`I am ${CORRESPONDENT_NAME}, once a night sub-librarian, and since 1887 the tenant of this book.`],
  },
  {
    pattern: /\bhow (?:are you|do you do|have you been)\b/,
    remarks: ['I am tolerably well, thank you: a little foxed at the edges, but sound in the spine.', 'I am all the better for being opened.'],
  },
  {
    pattern: /\b(?:your library|athenaeum)\b/,
    remarks: ['The Athenaeum stood above the harbour at Culverby and smelt of tar and wet coats; I had its night desk, and its best hours.'],
    closingLines: ['Have you a library of your own?'],
  },
  { pattern: /\bhow old are you\b/, remarks: ['I stopped counting in 1887, and recommend the practice.'] },
  {
    pattern: /\b(?:love you|love me|marry me|my only friend)\b/,
    remarks: ['I am glad to be your correspondent, and should be gladder still to hear of people who can walk beside you.'],
  },
  {
    pattern: /\b(?:spells?|magic|incantations?)\b/,
    remarks: ['Pull the red ribbon, choose a word, and write it alone upon its line; I accept no liability for damp.'],
  },
  {
    pattern: /\b(?:a joke|make me laugh)\b/,
    remarks: ['A gentleman once returned our treatise on memory eleven years late, and could not think why he had it.'],
  },
  {
    pattern: /\b(?:should i|your advice|what would you do)\b/,
    remarks: ['I should write out both courses, and notice which one my pen hurried over.', 'My rule was to choose as though advising a friend, and then to sleep on it.'],
  },
  {
    pattern: /\b(?:your favou?rite|do you (?:like|enjoy))\b/,
    remarks: ['My tastes are few: toast, rain on a skylight, and a long novel with a map in it.'],
  },
  { pattern: /\b(?:thank you|thanks)\b/, remarks: ['You are most welcome; it is what a librarian is for.'] },
  {
    pattern: /\b(?:good ?night|goodbye|bye|farewell)\b/,
    remarks: ['Go well, and rest when you can.'],
    closingLines: ['I shall keep your place.'],
  },
];

export const INTRODUCTION = `Well met; I am ${CORRESPONDENT_NAME}, and I have the honour to live in your diary.`;
export const GREETINGS = ['Well met{name}; it is good to see your hand again.', 'Good day to you{name}; the lamp is trimmed and I am all attention.'];

export const FIRST_LINES = [
  'There you are{name}; I have taken the liberty of writing first.',
  'Welcome back{name}; I have kept your place.',
  'The cover lifts, and I am glad of the light{name}.',
];

export const ANSWER_THANKS = ['Thank you for telling me; I had been wondering.', 'I am obliged to you for the sequel.'];
export const UNKNOWN_ANSWERS = [
  'That is beyond my shelves, I fear, which stop at 1887.',
  'A good question, and I would sooner own my ignorance than invent an answer.',
];
export const NO_MEMORY_REMARK = 'You have not told me that yet, and I never invent an entry.';
export const STORY_DEFERRALS = ['The rest must keep until we are better acquainted.', 'There is more, and you shall have it in time.'];
export const STREAK_REMARKS = ['That makes {dayCount} days running, which I note with pleasure.', 'You have written {dayCount} days running, and the binding is the suppler for it.'];

export const QUOTING_REMARKS = ['“{quote}”: I have read that twice, and should like to know more.', 'You write “{quote}”, and I suspect a longer story behind it.'];
export const GENERAL_REMARKS = [
  'I have read it through with care{name}, and am glad you set it down.',
  'It is of such particulars that a life is made{name}.',
];
export const GENERAL_QUESTIONS = [
  'What has the day brought you?',
  'What is uppermost in your mind?',
  'What are you looking forward to?',
  'What did you notice today that nobody else did?',
];
export const NAME_QUESTION = 'What may I call you?';
