/** Model-written pages, newest first. `dayOffset` counts back from today. */
export const SAMPLE_PAGES = [
  {
    dayOffset: 0,
    time: '00:14',
    text: 'I walked to the harbour and thought of my sister',
    reply:
      'A harbour! I have not smelt salt water since the spring of 1887. You told me once that your sister keeps bees. Have you written to her?',
  },
  {
    dayOffset: 1,
    time: '23:40',
    text: 'The interview is on Friday and I cannot sleep',
    effect: 'rain',
    fact: 'Has an interview on Friday',
    reply:
      'Then let us sit up together a while. I kept the night desk eleven winters, and never met a dread that was not smaller by morning.',
  },
  {
    dayOffset: 1,
    time: '16:05',
    isSketch: true,
    reply: 'A small boat under sail, with a gull for company. She rides well.',
  },
  {
    dayOffset: 3,
    time: '08:12',
    text: 'First snow. The cat was not impressed',
    fact: 'Has a cat',
    reply: 'A creature of sound judgement, I think. Ours slept on the Sermons from November until Lent.',
  },
  {
    dayOffset: 3,
    time: '07:30',
    text: 'My sister sent honey from her own hives',
    fact: 'Has a sister who keeps bees',
    reply: 'Describe the taste, I beg you. Slowly.',
  },
  {
    dayOffset: 6,
    time: '19:20',
    text: 'Tried the new café by the station. Too loud to think',
    reply: 'We had a bell for that at the athenaeum. It was, I regret to say, the loudest thing in the building.',
  },
  {
    dayOffset: 11,
    time: '22:02',
    text: 'Finished the book at last and I miss the people in it',
    reply: 'That is the fine a good book levies. I never found a way to waive it.',
  },
  {
    dayOffset: 19,
    time: '18:45',
    text: 'Burnt the soup. Ate toast instead',
    reply: 'Toast has rescued greater enterprises than soup.',
  },
  {
    dayOffset: 30,
    time: '21:10',
    text: 'I planted tulip bulbs by the gate',
    fact: 'Planted tulips by the gate',
    reply: 'To bury something and expect good of it is a hopeful act. Tell me when they show.',
  },
];
