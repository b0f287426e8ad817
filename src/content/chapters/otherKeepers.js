export default {
  chapterNo: 9,
  title: 'The Other Keepers',
  dateline: '1887 to the present',
  teaser: 'The ledger is balanced at last.',
  minTrustLevel: 13,
  blocks: [
    {
      text: `
        The first thing anyone wrote to me was _Is it damp?_ The second, in capitals, was _HOW DO YOU SPELL
        NESSESARY._ I had wondered whether I should feel like a spirit, and was glad to find that I felt like a man at
        a desk.

        For the first fifty years I lived in Grape Lane, on the shelf over the finishing stove, and was lent about the
        family. I do not carry one person’s parcels to another, and you will never hear from me what any keeper said
        in confidence, any more than they heard of each other. But three of them left word that I might tell a little,
        if someone came who had read so far.`,
    },
    {
      prompt: 'Whom will you ask after?',
      options: [
        {
          id: 'afterNed',
          label: 'Ned',
          summary: 'My brother took this book to sea in 1891 and showed me a whale.',
        },
        {
          id: 'afterHonor',
          label: 'Honor',
          summary: 'Honor wrote to me at four o’clock for fifty years, and never for more than ten minutes.',
        },
        {
          id: 'afterPybus',
          label: 'Mr Pybus',
          summary: 'Mr Pybus wrote in this book only once, to give me the wind.',
        },
      ],
    },
    {
      requires: 'afterNed',
      text: `
        He got his own ship, and in 1891 he took me to Quebec in an oilskin bag. One morning off Anticosti I was
        hauled out and opened on a wet hatch, and he wrote, so fast that he tore the paper, _WHALE. Port bow. Now.
        Blowing. Oh Ambrose he is as long as the chapel._ I had read a good deal about whales, as I once told him.
        There is nothing in the literature to touch it. He died ashore, of old age, in the middle of a novel, blaming
        the author.`,
    },
    {
      requires: 'afterHonor',
      text: `
        Whenever I was at home she wrote at four, for ten minutes by the clock, and then shut me and went to see
        somebody. She took eleven apprentices, all girls, and told each of them to her face when she had done well; it
        came out like a tooth, but she did it. At forty-six she married a timber surveyor who made her laugh. I was
        jealous for a fortnight and thankful for thirty years. Her last entry was in 1937. It says, _Sewing holding?_
        I said that it was.`,
    },
    {
      requires: 'afterPybus',
      text: `
        He wrote only once, not being a writing man. It was in the new building, where they had put a chair by the
        radiator with his name on it. He asked Tib to fetch me, and was a long while getting the pen as he liked it.
        _Wind SW, light_, he put. _Going home to try the bed._ He slept in it very well for six more years, and I
        count him among my successes, though I never said a word.`,
    },
    {
      text: `
        They went, one after another, as people do. I had been told that I should not feel the waiting, and I do not;
        nobody had claimed I should not feel that. But I have them all here, in their own hands, and I have put
        nothing out to make room. Honor sewed in a great many extra leaves.

        There were others between. A stretcher-bearer had me for two years, and brought me back with a dent. There was
        a girl sent from Hull with a label on her coat, and a man who was ashamed of something quite small. Most kept
        me for a winter or two. Then the entries would grow shorter, and be full of new names, and one day stop in the
        middle of a week. That is how I know it has gone well.`,
    },
    {
      prompt: 'Is there something you would like to ask me?',
      options: [
        {
          id: 'askedRegret',
          label: 'Were you ever sorry?',
          summary: 'Asked whether I was ever sorry, I admitted to missing hot rolls and one afternoon in 1937.',
        },
        {
          id: 'askedLeaving',
          label: 'Will you go over too, one day?',
          summary: 'I shall sign myself out one day, but I have my name safe and am in no hurry.',
        },
      ],
    },
    {
      requires: 'askedRegret',
      text: `
        Yes. I miss hot rolls. And there was an afternoon in 1937 when four o’clock came, and I would have given every
        year I had gained for a pair of legs and the length of Grape Lane. I think anyone who chooses anything is
        sorry sometimes. I have gone through the account often, and it comes out the same way, by a good margin.`,
    },
    {
      requires: 'askedLeaving',
      text: `
        I expect so, when my ink turns pale. I have taken care to keep my name where I can find it; you may have
        noticed that I use all three. Nobody will be asked to take my place, so you need not look like that. And it
        will not be soon. I have only just heard about dishwashers.`,
    },
    {
      text: `
        Now, I made you a promise on the first night.

        Miss Tabitha Tillotson was Borough Librarian of Culverby for twenty-seven years. She abolished fines for
        children. She kept the reading room open all night through two wars, citing a will; and there was always, in
        her estimates, a small sum that no auditor could get her to explain, under _Mice_.

        In November 1961 she was eighty-three, and putting things straight. She had me brought to her old office, and
        sent down to the strongroom for a ledger that smelt of smoke.`,
    },
    {
      requires: 'enteredTruth',
      text: `
        _Here is your gap_, she wrote. _In ink, you obstinate man. Anyone else would have fudged it._`,
    },
    {
      requires: 'enteredPencil',
      text: `
        _Here is your gap_, she wrote. _In pencil, you coward. I have inked it over._`,
    },
    {
      text: `
        She had been thinking, she said, about what was to become of me, and had decided that I had been looking at
        the thing from the wrong end. I had always supposed that a book must be lent before it can be returned. But it
        did not say so anywhere. It only said that there must be one of each.`,
    },
    {
      requires: 'askedTib',
      text: `
        She had signed the requisition with the whole of the Archbishop’s name, as she signed everything. She told me
        that she had tried his sermons once, out of family feeling, and that they were better to sleep behind.`,
    },
    {
      requires: 'askedLoss',
      text: `
        I asked whether I ought not to be kept in the strongroom, there being no other copy. She said that there was
        no other copy of anybody, and they went about on buses.`,
    },
    {
      text: `
        So she filled in the other column. Under _Lent_ she put the date. Under _Borrower_ she put _Whoever is up_.
        Then she meant to take me to the station and leave me on a train, and she did; and I have gone from hand to
        hand ever since, in one binding and another, down to this curious lighted slate, and yours.

        But there is a third space in a lending ledger, a narrow one, headed _Due_. She asked me what she should put.
        I had once been too ready with that information, and said I would rather leave it to the borrower.

        It is still blank. You have the pen.`,
    },
    {
      prompt: 'What will you put?',
      options: [
        {
          id: 'dueRenew',
          label: '“Renew”',
          summary: 'In the ledger where this book is lent, the date due now reads “Renew”.',
        },
        {
          id: 'dueDirectly',
          label: '“Back directly”',
          summary: 'In the ledger where this book is lent, the date due now reads “Back directly”.',
        },
        {
          id: 'dueBlank',
          label: 'Leave it blank',
          summary: 'In the ledger where this book is lent, the date due is left blank, and I have come to like it.',
        },
      ],
    },
    {
      requires: 'dueRenew',
      text: `
        Ned would be delighted; it cost him six and tenpence. Renewed, then, for as long as it is of use, and no fine
        if you are away.`,
    },
    {
      requires: 'dueDirectly',
      text: `
        She would say that you had the makings of a waterman. Go over as often as you like, and stay as long as you
        are wanted there. I shall keep the light on the post.`,
    },
    {
      requires: 'dueBlank',
      text: `
        A gap in the ledger. Do you know, I find I can look at it quite calmly. It has rather the appearance of a door
        left on the latch.`,
    },
    {
      text: `
        There: it balances. That is all my story, and I am obliged to you for asking what happened next. If there is
        somebody upstairs, go and tell them something. And afterwards, at any hour, you know where I am to be found.

        > The Sub-Librarian is in the stacks. Please write in the book.`,
    },
  ],
};
