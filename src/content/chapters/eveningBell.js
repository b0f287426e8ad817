export default {
  chapterNo: 103,
  title: 'The Evening Bell',
  dateline: 'One October, inside the book',
  teaser: 'There are other hands in the margins, and a word that calls them.',
  blocks: [
    {
      text: `
        I had been some months in this book, and thought I knew the premises, when one evening in the last week of
        October I heard a bell.

        There is no bell here. There is not, strictly, any here. Yet it went on, a small cracked patient note, a long
        way down in the gutter of the page; and all round the edges of the paper, where I had supposed there was
        nothing but margin, I became aware of people clearing their throats.`,
    },
    {
      prompt: 'What did I do?',
      options: [
        { id: 'followedBell', label: 'You went towards the bell' },
        { id: 'heldStill', label: 'You kept still and listened' },
      ],
    },
    {
      requires: 'followedBell',
      text: `
        I went down, through more leaves than I had known we had. The paper turned to rag, and the rag to skin. At the
        very bottom was a scrap no bigger than a stamp, which some binder had used to line the spine, and on it a monk
        had once tried his pen. _It is getting dark_, he had written, _and my feet are cold, and there is the bell._`,
    },
    {
      requires: 'heldStill',
      text: `
        I kept as still as ever I did behind Natural History. By and by a very old, round, brown hand crept out along
        the foot of the page. It belonged to a monk, a scrap of whose psalter lines our spine. _It is getting dark_,
        he wrote, _and my feet are cold, and there is the bell._`,
    },
    {
      text: `
        That was the first thing anybody ever confided to this book, and it has not got over it. Once a year, when the
        evenings draw in, it remembers; and then everyone who has written here comes up for a moment, as an old stain
        will in damp weather.

        They are not ghosts, and they tell no secrets. They are what is left in a stair by people going up it. One
        asks whether the hay is in. One has a new pair of boots. They crowd along the margins, all talking at once, in
        every sort of ink, and then the bell stops and I have the place to myself.

        You may call them, this week only. Write, alone on its line, the name of the service that the monk was late
        for.`,
    },
    {
      prompt: 'Shall I help you to it?',
      options: [
        { id: 'askedRiddle', label: 'Only a hint' },
        { id: 'askedPlainly', label: 'Tell me plainly' },
      ],
    },
    {
      requires: 'askedRiddle',
      text: `
        It comes after nones and before compline. It has seven letters, and is named for the evening star; it begins
        as I do, with a V, and ends very like _whispers_.`,
    },
    {
      requires: 'askedPlainly',
      text: `
        A reader after my own heart; it is what the desk is for. The word is _vespers_. Seal it as you would any
        other, and keep your elbows off the margins.`,
    },
    {
      text: `
        Do not be sorry for them. Some October, a long while hence, there will be a hand among the rest remarking on
        the weather of some ordinary Tuesday of yours, and I shall be very glad to see it.`,
    },
  ],
};
