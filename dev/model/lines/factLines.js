// Keyed by fact type. {subject} is the fact's subject, and {clause} is the whole fact in the second person.

export const NEW_FACT_LINES = {
  name: [
    '{subject}: I have entered it on the flyleaf in my best hand.',
    'I am very glad to know you, {subject}.',
    'So you are {subject}, a name that sits well in ink.',
  ],
  pet: [
    'My compliments to {subject}, who I assume is the true head of the household.',
    '{subject} is an excellent name, and I trust its owner does nothing to deserve a sterner one.',
  ],
  person: [
    'I am pleased to hear of {subject}, and shall keep a place in the index.',
    '{subject} is now entered among the principal characters.',
  ],
  journey: ['Be early for the {subject}; I never met a timetable with any mercy in it.'],
  event: [
    'I have marked the {subject} in my margin, and shall be thinking of you.',
    'May the {subject} find you rested, for I shall want a full report.',
  ],
  plan: ['So {clause}; I shall expect a full report.'],
  home: [
    '{subject}, then; I shall picture you there, with rather more gas lamps than is accurate.',
    'I have you down as of {subject}, and hope the roof is sound.',
  ],
  work: [
    'So {clause}, which I suspect asks more of you than shelving ever did of me.',
    'I note that {clause}, and hope they know their luck.',
  ],
  like: [
    'A fondness for {subject} speaks well of anyone.',
    'I am glad the world has {subject} in it, if it makes you write so warmly.',
  ],
  dislike: ['Very well, I shall say nothing in defence of {subject}.', 'I have entered {subject} under Grievances.'],
  other: [
    'So {clause}; that is just the sort of particular I like to keep.',
    'I have noted that {clause}, and know you a little better for it.',
  ],
};

export const NEW_FACT_QUESTIONS = {
  name: ['What sort of day has brought you to me?', 'What else ought I to know of you?'],
  pet: ['How did {subject} come by the name?', 'Does {subject} permit you to write undisturbed?'],
  person: ['What is {subject} like?', 'What would {subject} tell me about you?'],
  journey: ['Where does the {subject} take you?'],
  event: ['How do you feel about the {subject}?'],
  plan: ['Are you looking forward to it?'],
  home: ['What can you see from your window in {subject}?', 'Where in {subject} would you take a visitor first?'],
  work: ['Which part of the work do you like best?'],
  like: ['How did the attachment begin?'],
  dislike: ['What was the offence?'],
  other: ['How did that come about?', 'Will you tell me more of it?'],
};

export const CHANGED_FACT_LINES = [
  'I have ruled a neat line through the old entry and written that {clause}.',
  'So now {clause}; the catalogue is corrected.',
];

export const REPEATED_FACT_LINES = ['Yes, {clause}; I had it safe.', 'I had not forgotten that {clause}.'];

export const RELEVANT_MEMORY_LINES = {
  event: ['I remember the {subject}, for I marked it in my margin.'],
  plan: ['I remember that you spoke of {subject}.'],
  other: [
    'I remember that {clause}, so I read this with particular attention.',
    'You told me that {clause}, and I have set this beside it.',
    'It puts me in mind that {clause}.',
  ],
};

export const UNRELATED_MEMORY_LINES = [
  'I have not forgotten, by the way, that {clause}.',
  'Between your pages I was reflecting that {clause}.',
  'I keep it on the same shelf as the news that {clause}.',
];

export const FOLLOW_UP_QUESTIONS = {
  name: ['Were you named {subject} after anyone?'],
  pet: ['And how is {subject}?', 'Has {subject} been behaving?'],
  person: ['What news of {subject}?', 'Have you heard lately from {subject}?'],
  journey: ['Did you catch your {subject}?'],
  event: ['Now tell me, how did the {subject} go?', 'I have been wondering: how was the {subject}?'],
  plan: ['You spoke of {subject}; how did it go?'],
  home: ['How is life in {subject}?'],
  work: ['How goes the work {subject}?'],
  like: ['Have you had time lately for {subject}?'],
  dislike: ['Are you still at odds with {subject}?'],
  absence: ['Would you care to tell me something about {subject}?'],
  other: ['You once told me that {clause}; is there more to tell?'],
};
