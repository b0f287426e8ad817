export default {
  chapterNo: 4,
  title: 'Low Water',
  dateline: 'January 1887',
  teaser: 'A ship is overdue, and so is a library book.',
  minTrustLevel: 7,
  blocks: [
    {
      text: `
        My brother Ned was six years younger than I and had been given all the weather. He was mate of the barque
        _Ellen Dacre_, in the timber trade. He read one novel a year, moving his lips, and held the author personally
        responsible.

        In August he had come up to the Athenaeum for the second volume of _The Moonstone_, and to tell me that the
        captain would take a passenger. He had paid for the berth already. I should see the St Lawrence, he said; I
        should see a whale. I said that I had read a good deal about whales. He said that I was being buried alive at
        seventy pounds a year, and I said something about people who move their lips.

        I did go down to see her sail. He leaned over the rail as the tug took the strain, ready to be friends,
        waiting for me to say it. There were perhaps four yards of water between us.

        “It is due on the first of December,” I said.

        She left Quebec on the second of November, and was spoken off Cape Race on the tenth. After that, nothing. The
        underwriters have the same word for it as we have. She was _overdue_.`,
    },
    {
      prompt: 'How did I bear it?',
      options: [
        {
          id: 'readWrecks',
          label: 'You read everything there was',
          summary: 'When I am frightened for someone I read everything on the subject, and it does not help.',
        },
        {
          id: 'reckonedFine',
          label: 'You kept his account',
          summary: 'While my brother was missing I entered his library fine every week, a penny at a time.',
        },
      ],
    },
    {
      requires: 'readWrecks',
      text: `
        I read the Board of Trade’s wreck returns for thirty years. I learned that a timber ship can hardly sink,
        being stuffed with raft; she fills, and lies awash, and the men go up into the rigging. I learned how long
        they generally last there. By Christmas I was the best-informed person in the county, and could not hold a
        cup.`,
    },
    {
      requires: 'reckonedFine',
      text: `
        The fine was a penny a week. Every Wednesday I entered it against his name, very neatly, because one cannot
        fine a dead man, and it followed that so long as I went on entering it he could not be one. Dr Crake came upon
        the page, and for once in his life left no note.`,
    },
    {
      requires: 'declaredBrother',
      text: `
        Mrs Ibid had had his name since the first night, and used it, when all the town had begun saying _your poor
        brother_. On the eleventh of January I told her the rest, four yards and all.`,
    },
    {
      requires: 'declaredNothing',
      text: `
        I had told Mrs Ibid that I was carrying nothing whatever, and I kept it up for eight weeks. On the eleventh of
        January I wrote it all down, four yards and all. She did not say that she had thought so.`,
    },
    {
      text: `
        I asked her whether he was alive.

        > I do not know. I am only old, I am not a prophet. But it is the bottom of the springs this morning and you
        have not looked the sea in the face since August. Go and do it. Take the pilot.

        So at first light Mr Pybus and I climbed down beside the railway bridge and walked out upon the bed of the
        estuary. An east wind had pushed the ebb farther than he had ever known it. There was a causeway under the
        weed, which I had lived beside all my life and never seen, and we followed it half a mile, to where it ended
        at a stone post with a broken brass eye let into the top. Some letters showed among the barnacles. I made out
        GONE OVER, and wished I had not.

        Beyond that was the sea, quite small and flat, with nothing on it.`,
    },
    {
      prompt: 'What did I do at the end of the causeway?',
      options: [
        {
          id: 'shoutedToSea',
          label: 'You said what you should have said on the quay',
          summary: 'I once stood on the bed of an estuary and shouted to my brother to come home.',
        },
        {
          id: 'askedPilot',
          label: 'You asked Mr Pybus for the truth',
          summary: 'An old pilot taught me that last words count for no more than all the others.',
        },
      ],
    },
    {
      requires: 'shoutedToSea',
      text: `
        I had not raised my voice since it broke, and the first attempt only disturbed a heron. Mr Pybus showed me how
        to do it from the stomach. Then he walked off a little way and examined a mussel.

        “I should have liked to see the whale!” I roared. “Come home, Ned! Keep the book!”

        It went out over the flats and nothing sent it back.

        “That’ll carry,” said Mr Pybus.`,
    },
    {
      requires: 'askedPilot',
      text: `
        “One chance in twenty,” he said at once. I could have kissed him; everyone else had been so hopeful. Then I
        told him what I had said on the quay.

        “Last thing I said to Martha was that the bacon was salt. Forty-one years.” He turned over a mussel with his
        boot. “It’s only the one that happened to be on top, Mr Vell. She had all the others. So’s he.”`,
    },
    {
      text: `
        The tide turned, with a sound like a page, and we came back rather faster than we had gone.

        It was from the mud that I saw them. One never would have from the town. Along the top of the pier, in the lee
        of the harbour office, stood a row of shawls: nine or ten women, and some children, not talking. I asked what
        they were doing there at that hour.

        “Same as they’ve done every night since Advent. Telegraph’s in there. If word comes, they want to be by.”

        “All night? In this?”

        “Where else is open?” said Mr Pybus.

        There were fourteen men in the _Ellen Dacre_. I had seen the crew list; I could have recited it. In six weeks
        it had not once entered my head that the other thirteen were anybody’s brother.`,
    },
    {
      requires: 'readWrecks',
      text: `
        I had read of some four thousand men in the wreck returns, and it struck me that the Board of Trade had left
        out a column. I carried the whole thirty years back to the cellar.`,
    },
    {
      requires: 'reckonedFine',
      text: `
        It was a Tuesday. Next day I should enter my penny, and I wondered what each of them had instead: a plate kept
        hot, I supposed, or a shirt aired. It turned out that one was letting down his trousers, since he had been
        still growing.`,
    },
    {
      requires: 'shoutedToSea',
      text: `
        “They’ll have heard you, you know,” said Mr Pybus. One of the shawls, as we passed beneath, lifted a hand. I
        had never been so ashamed, or felt so much a native of the place.`,
    },
    {
      requires: 'askedPilot',
      text: `
        “Do they know it is one in twenty?” I asked.

        “They told me,” said Mr Pybus.`,
    },
    {
      text: `
        That evening I looked up the Alderman’s will, to be sure of my ground. Then I put my card in the drawer, and
        went down to the pier with the lamp. The shawls turned round all together, and I saw that they took me for the
        telegram.`,
    },
    {
      prompt: 'What did I say to them?',
      options: [
        {
          id: 'citedWill',
          label: 'You quoted the Alderman',
          summary: 'I brought the crew’s families in from the pier by quoting a will at them.',
        },
        {
          id: 'gaveName',
          label: 'You told them who you were',
          summary: 'I brought the crew’s families in from the pier by saying that I did not like waiting alone.',
        },
      ],
    },
    {
      requires: 'citedWill',
      text: `
        “No news,” I said quickly; and then that under the fourth clause of the Foss bequest they were entitled to a
        stove, at all times, and that it was my duty to see they had it. They would never have come for charity. But a
        stout woman at the end said that if it was owed, that was different, and picked up the nearest child.`,
    },
    {
      requires: 'gaveName',
      text: `
        “No news,” I said quickly. “I am the mate’s brother. I have a stove up the street, and I find I do not like
        waiting by myself.” They would never have come for their own sakes. But a stout woman at the end looked me up
        and down, said, “No, you don’t look fit to,” and picked up the nearest child.`,
    },
    {
      text: `
        I went ahead with the light, and listened to all those boots coming up my stairs.`,
    },
  ],
};
