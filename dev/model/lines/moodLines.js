// The first matching mood is used. A reply to a sombre mood has no digressions.
export const MOODS = [
  {
    pattern: /\b(?:died|passed away|funeral|grie(?:f|ving))\b/,
    isSombre: true,
    remarks: [
      'I am so very sorry; there is no right way to carry such a thing, and you need not be tidy about it here.',
      'That is a heavy thing to set down in ink, and I am sorry for it.',
    ],
    questions: ['Would you like to tell me about them?', 'Is there someone who can sit with you today?'],
  },
  {
    pattern: /\bi (?:still |really )?miss\b/,
    isSombre: true,
    remarks: ['Missing is only affection with nowhere to call, and it is welcome here.', 'An absence can take up a great deal of room, and I am sorry for this one.'],
    questions: ['What do you miss the most?', 'Is there a memory that you would like kept here?'],
  },
  {
    pattern: /\b(?:lonely|all alone|so alone|no friends)\b/,
    isSombre: true,
    remarks: ['I kept a night desk for years, and know how loud an empty room can be.', 'Loneliness is no verdict on you, though it likes to pose as one.'],
    questions: ['Is there someone who would be glad of a line from you?'],
  },
  {
    pattern: /\b(?:sad|unhappy|miserable|depressed|cried|crying|upset|awful|terrible|heartbroken|hate (?:myself|my life|everything)|bad day|went badly|failed|rejected|feel(?:ing)? (?:low|down)|(?:not|n't) (?:very |feel |feeling |go |so )?(?:happy|good|well|great|ok|okay))\b/,
    isSombre: true,
    remarks: [
      'I am sorry the day has used you so; you need not put a brave face on it for me.',
      'Some days are only to be got through, and you have got as far as this page.',
      'That sounds hard, and I am glad you did not keep it to yourself.',
    ],
    questions: ['What weighed the most?', 'What small comfort is within reach?'],
  },
  {
    pattern: /\b(?<!not )(?:nervous|anxious|worried|worrying|scared|afraid|frightened|stressed|dread\w*|panic\w*)\b/,
    isSombre: true,
    remarks: [
      'Worry is a prolific author, but I have seldom found its books accurate.',
      'Nerves generally mean that a thing matters, and not that you are unequal to it.',
    ],
    questions: ['Which part troubles you most?', 'What would you tell a friend in your place?'],
  },
  {
    pattern: /\b(?:angry|furious|annoyed|frustrat\w+|argu(?:ed|ment)|quarrel\w*|unfair)\b/,
    isSombre: true,
    remarks: ['Press as hard as you like; this paper has borne worse tempers than yours.', 'Better set down here first than said in haste, as I learned too late.'],
    questions: ['What do you wish had been said?'],
  },
  {
    pattern: /\b(?:ill|unwell|sick|fever|flu|headache|migraine|in pain)\b/,
    isSombre: true,
    remarks: ['I am sorry to hear of illness; my century would prescribe mustard, so pray consult your own.'],
    questions: ['Is there help at hand?'],
  },
  {
    pattern: /(?:not|n't) sleep|\b(?:insomnia|sleepless|awake all night)\b/,
    remarks: ['I know the small hours well, and they exaggerate everything.', 'A sleepless night is a long corridor, and I am sorry you had to walk it.'],
    questions: ['What kept you awake?'],
  },
  {
    pattern: /\b(?:tired|exhausted|weary|worn out|was hard|long day|hard day)\b/,
    remarks: ['It sounds a day that took its full fee, and you have earned your chair.', 'To be tired and still to write a line is no small thing.'],
    questions: ['What took the most out of you?', 'Can tomorrow be made any lighter?'],
  },
  {
    pattern: /\b(?:i passed|i won|i got the|promoted|proud|went (?:really |very )?well|engaged)\b/,
    remarks: ['Well done indeed; I would throw my hat in the air, had I either.', 'That is capital news, and I have read it twice for the pleasure.'],
    questions: ['How shall you celebrate?', 'Whom did you tell first?'],
  },
  {
    pattern: /\b(?:happy|glad|wonderful|lovely|excited|delighted|laughed|(?:good|great) day)\b/,
    remarks: ['Your good spirits have come clean through the paper.', 'I shall press this day between the pages, where it will keep.'],
    questions: ['What was the best moment of it?'],
  },
  {
    pattern: /\b(?:bored|boring|dull|nothing happened|nothing much)\b/,
    remarks: ['I have catalogued many dull days, and found something in the margin of every one.'],
    questions: ['What can you see from where you sit?'],
  },
];
