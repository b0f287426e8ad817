export default {
  chapterNo: 7,
  title: 'The Fire in the Stacks',
  dateline: 'March 1887',
  teaser: 'Forty thousand volumes, and time to fetch one thing.',
  minTrustLevel: 9,
  blocks: [
    {
      text: `
        I have told you that the flue ran behind Sermons. I had told the Committee too, in three successive annual
        reports, and they had resolved that it should be looked into when funds allowed. It was built to warm one
        librarian. Since January it had been boiling kettles for nineteen, and I was the one who had asked them in. I
        put that down because the inquiry was kind enough not to.

        It was the twenty-ninth of March, a little before four. The women still came, though there was nothing now to
        wait for; they had got into the way of each other. I was in the cellar, filling the scuttle. Mr Pybus took the
        newspaper off his face and said, “That’s not coal.”

        By the time I had climbed the stairs there was a brown ceiling in the reading room, about seven feet up, and
        coming down as smoothly as a press.`,
    },
    {
      prompt: 'What did I do first?',
      options: [
        {
          id: 'rangBell',
          label: 'You rang the closing bell',
          summary: 'I once cleared a burning library by ringing the bell and announcing that it was closed.',
        },
        {
          id: 'calledRoll',
          label: 'You called them by name',
          summary: 'I once got nineteen people out of a fire because I knew all their names.',
        },
      ],
    },
    {
      requires: 'rangBell',
      text: `
        We had a closing bell, supplied in error, which in sixty years had never been used. I swung it with both
        hands. “The library is closing,” I called, from the stomach. “Kindly bring your children to the door.” I
        believe that if I had cried _Fire_ there would have been a crush on the stairs. As it was they went down in
        good order, grumbling, and Mrs Garbutt took the ledger with her to stand the kettle on.`,
    },
    {
      requires: 'calledRoll',
      text: `
        I stood at the stairhead and called them over like a shelf list, and touched each one going by. I knew that
        the boatswain’s mother was deaf on the left, and that the smallest Garbutt slept under the atlas stand; I knew
        who would go back for her knitting, and had it ready. Three months before I could not have named one. Mrs
        Garbutt came last, with the ledger over her head for an umbrella.`,
    },
    {
      text: `
        In the street I counted nineteen, including Mr Pybus. I remember the satisfaction of it. It was the official
        figure.

        Then I remembered the mice.

        At the top of the stairs the room divided. To the left, ten steps off and still quite clear, was my desk,
        where I had left this book with Keziah Thole in it, two days short of her liberty. To the right was Divinity,
        and I could not see it at all. There would not be time for both.

        I should like to tell you that it was a terrible decision. I loved that old woman. But I had turned right
        before I knew there was a question, and I have never had to wonder what she would have said if I had not.`,
    },
    {
      prompt: 'How will you have the next part?',
      options: [
        {
          id: 'toldFully',
          label: 'As it was. Spare me nothing',
          summary: 'I have told the story of the fire once without sparing anything, and felt better for it.',
        },
        {
          id: 'toldGently',
          label: 'Quickly. Tell me she lives',
          summary: 'When a story is frightening I do not mind saying first that the child lives.',
        },
      ],
    },
    {
      requires: 'toldFully',
      text: `
        I went on my hands and knees. Books do not burn readily, they are too close-packed; it is the glue that goes
        first, and all round me I could hear the spines letting go, like knuckles. The varnish ran down the shelves
        and I put my palm in it. I had walked those aisles for eleven years in the dark, for pride, and within five
        yards I was perfectly lost. I called, and had no voice. I was so frightened that I was sick.`,
    },
    {
      requires: 'toldGently',
      text: `
        She lives. She lives to be eighty-four and a terror to aldermen. Keep hold of that, and I will say only that
        it was very dark and very hot, that I went on my hands and knees and spoiled one of the hands, and that I, who
        could have found any volume in the building blindfold, was lost within five yards.`,
    },
    {
      text: `
        Then, low down on my left, where I should have sworn there was only wall, I saw four letters. They were about
        an inch high, and the colour of a lamp in a cottage. The G was backwards, and Keziah had let it pass.

        I had not left the book on my desk. I had forgotten it on top of Archbishop Tillotson, as I did every night,
        so regularly that I had forgotten forgetting.

        Tib was wedged in the angle of the wall with the thing held open above her head like a little roof. When I got
        my arm round her she was sopping wet. Under the first word she had written the other, the first she ever
        learned; and it was coming down from that page as I have never seen it rain before or since, a whole November
        in eight inches by five. It goes no farther than the edge of the paper. But a child’s face is smaller than
        that, and there was cold, clean air among the drops.`,
    },
    {
      requires: 'heardRain',
      text: `
        Tib had once asked how hard it could be made to go. It was all Kendal; it was every wet day that the corporal
        had ever pined for, and Keziah was wringing herself out to send it.`,
    },
    {
      requires: 'heardHide',
      text: `
        “I wasn’t hiding,” Tib said into my neck. “I did the other one. I did the one so you’d see.” Keziah was
        wringing herself out to keep both going.`,
    },
    {
      requires: 'heardFire',
      text: `
        “I never wrote it,” Tib said into my neck. “Not _that_ word. I never.” I said that I knew; it was the
        Committee’s. Keziah was wringing herself out above us.`,
    },
    {
      text: `
        We shared it, turn about, back along the floor. The covers were alight by then. At the stairhead somebody very
        tall, in a man’s overcoat, took us both by the collar and threw us down into the street.`,
    },
    {
      requires: 'toldFully',
      text: `
        You asked for all of it, so I will add that I cried like a child when they dressed my hand, and could not sit
        near a stove for weeks. I have not told that before. It is lighter than it was.`,
    },
    {
      requires: 'toldGently',
      text: `
        There; that is the worst over, and you see I was as good as my word. She was sitting up in the gutter within a
        minute, asking who had got her other boot.`,
    },
    {
      requires: 'rangBell',
      text: `
        The engine arrived. The captain of the brigade was for going in, and the boatswain’s mother told him that he
        could not; it was closed.`,
    },
    {
      requires: 'calledRoll',
      text: `
        “Twenty,” I said, as soon as I could say anything; and somebody, I think Mrs Garbutt, put a hand on my head
        and said, “Twenty-one.”`,
    },
    {
      text: `
        The roof fell at twenty to five. All over Culverby, next day, people were picking scraps of our stock out of
        their gooseberry bushes and reading them.`,
    },
    {
      prompt: 'What do you want to know?',
      options: [
        {
          id: 'askedLoss',
          label: 'Whether you grieved for the books',
          summary: 'I lost forty thousand books in a night, and grieved less than I had expected.',
        },
        {
          id: 'askedTib',
          label: 'Where Tib slept that night',
          summary: 'It comforts me that Tib slept in a real bed after the fire, and ever afterwards.',
        },
      ],
    },
    {
      requires: 'askedLoss',
      text: `
        I waited to. I sat on the kerb with my hand in a bucket and went through the shelves one by one, as you try a
        stair. But there were other copies, you see. It had never come home to me before. Of everything in that
        building there were other copies, except what was standing about in the road in blankets.`,
    },
    {
      requires: 'askedTib',
      text: `
        At Mrs Garbutt’s, in a bed, with three Garbutts; and every night after, until she was grown. The constable
        wanted a surname for his report. She looked at the place where Sermons had been, and said, with a sort of
        loyalty, “Tillotson.”`,
    },
    {
      text: `
        Miss Tapsell had the book in her lap. The boards were charcoal, and it hung together by two threads. She
        opened it with one finger, and I wrote with a burnt stick, _Are you there?_

        It was like breath on a window.

        > Is the child dry?`,
    },
  ],
};
