export default {
  chapterNo: 3,
  title: 'The Binder’s Daughter',
  dateline: 'December 1886',
  teaser: 'Gold leaf, cloves and a message left waiting.',
  minTrustLevel: 4,
  blocks: [
    {
      text: `
        Mrs Ibid would not give me the address, on the ground that it was somebody’s parcel. I was obliged to become a
        detective, and to do it by daylight, which I had not seen much of since 1875. I found it had been very little
        improved.`,
    },
    {
      requires: 'ranOutside',
      text: `
        I had one clue, a hand that glittered. I tried the picture framer, the sign writer and the dentist. It was the
        dentist who observed, while he had me there, that bookbinders use gold too.`,
    },
    {
      requires: 'examinedParcel',
      text: `
        I had a length of thread in my waistcoat and a smell in my memory. Mr Pybus said the knot was a weaver’s, and
        no seaman had tied it. The druggist said that he sold oil of cloves for two purposes, toothache and keeping
        mould out of paste.`,
    },
    {
      text: `
        Tapsell’s was down three steps in Grape Lane. They had bound for the Athenaeum for half a century, and I had
        always sent a note. There was crape on the knocker. Inside, a long, stooping woman of about my own age was
        lifting a leaf of gold on a knife, and said, without moving her lips, “Shut the door slowly and don’t
        breathe.”

        I did both. She laid the gold on a spine, puffed it flat, pressed a hot brass tool into it, and wiped away
        everything but one perfect acorn. Then she saw what I had under my arm.

        “I returned that.”

        “Yes. The difficulty is that we never lent it.”

        “Then you’ve made a profit,” said Miss Honor Tapsell. “Good afternoon.”`,
    },
    {
      prompt: 'How did I keep from being put out?',
      options: [
        {
          id: 'praisedSpines',
          label: 'You told her what you had noticed about the spines',
          summary: 'I made a friend of Honor Tapsell by noticing that the best gilding in our library was hers.',
        },
        {
          id: 'heldPress',
          label: 'You made yourself useful',
          summary: 'I made a friend of Honor Tapsell by hanging on the bar of her press.',
        },
      ],
    },
    {
      requires: 'praisedSpines',
      text: `
        I said that I was sorry about her father, and that I had always admired his lettering, particularly since the
        spring of 1878, when it had suddenly become so much better.

        She put down the knife.

        “His hands went,” she said. “Nine years, nearly. Nobody’s ever noticed.”

        “I have a great deal of time to look at spines.”`,
    },
    {
      requires: 'heldPress',
      text: `
        The standing press behind her was a two-man affair, and she had been a month without the second man. I took
        off my coat and hung from the iron bar, with my feet clear of the floor, until it gave a quarter turn.

        “You’re no weight at all,” she said. But there were six more volumes to go in, and by the fourth I had learned
        that her father’s hands had failed in 1878, and that every book stamped _J. Tapsell_ since was hers.`,
    },
    {
      text: `
        She made tea on the finishing stove, in a pot with glue on it.

        “It came in for a new clasp when I was seven,” she said, “and the owner died, and it stopped with us. He wrote
        in it every night for thirty-one years. I used to hear him through the floor, laughing. Do you know what he
        said to me, Mr Vell, in an ordinary day? ‘Paste’s thin.’ And when he was dying I sat there thinking, now it’ll
        come. And he asked for the book.”

        She looked at it as one looks at the other woman.

        “I had the stove door open. Only it’s such beautiful sewing.”

        I said that its occupant had something of hers.

        “I’ll not write to her.”`,
    },
    {
      prompt: 'Who took up the pen?',
      options: [
        {
          id: 'honorWrote',
          label: 'She did, after all',
          summary: 'I once studied a glue pot for a quarter of an hour so that a friend could be angry in private.',
        },
        {
          id: 'wroteForHonor',
          label: 'You did, at her dictation',
          summary: 'I once took down a furious letter for Honor Tapsell, and softened none of it.',
        },
      ],
    },
    {
      requires: 'honorWrote',
      text: `
        I said that I quite understood, uncorked the ink, and went to study the glue pot. After a time I heard a nib
        going like a terrier at a door. She filled two pages. I never learned what was in them, but she turned the
        book round to show me the answer.`,
    },
    {
      requires: 'wroteForHonor',
      text: `
        “Then I will,” I said, “and you need only talk.” She dictated with her arms folded. It began _You thieving old
        besom_, and I asked her to go a little slower, and softened none of it. When she had run down we both bent
        over the page.`,
    },
    {
      text: `
        > You are right. I told him every night to go upstairs and say it to you, and every night, having said it to
        me, he felt so much better that he did not. I should have been worse company. It is the one crossing I am
        ashamed of. He left word, if you ever came: under the marbled paper, at the back.

        It was in a twist of flannel: a brass stamp, an inch long, of the kind with which a binder signs the inside of
        a board. He had cut it himself, and the letters staggered like a child’s. She read it backwards, as they all
        can. _H. TAPSELL, BINDER._ The flannel was wrapped in a piece of newspaper, and the newspaper was six years
        old.

        “Six years,” she said. “He sat _there_.”`,
    },
    {
      prompt: 'What did I say?',
      options: [
        {
          id: 'keptSilence',
          label: 'Nothing, and you stayed',
          summary: 'I have learned that one can be of use by saying nothing and not leaving.',
        },
        {
          id: 'askedFather',
          label: 'You asked what he was like',
          summary: 'I learned in a bindery that the bereaved generally like to be asked what the person was like.',
        },
      ],
    },
    {
      requires: 'keptSilence',
      text: `
        Every nerve I had was for Natural History. I stayed on the stool. It grew dark, and the lamplighter’s legs
        went by the window, and she wept in an angry, economical way, keeping well back from the gold. At last she
        said, “You’re still here,” and I said that I appeared to be.`,
    },
    {
      requires: 'askedFather',
      text: `
        I tried to think what Mrs Ibid would ask. “What was he like to watch?” I said. She told me to mind my
        business; and then that he hummed when he pared leather, and warmed her apron on the stove on winter mornings
        and pretended it had fallen there. She had forgotten about the apron. It was dark before she finished.`,
    },
    {
      text: `
        She would not use the stamp. It was badly cut, she said, and she would save it for a job that deserved
        spoiling. But she held the book a moment before she gave it back, and flicked the hook with her nail.

        “That’s no book fitting. That’s off a lantern.”`,
    },
    {
      requires: 'honorWrote',
      text: `
        There was ink on her finger, and she looked at it with dislike. “She didn’t make one excuse. I’d been counting
        on the excuses.”`,
    },
    {
      requires: 'wroteForHonor',
      text: `
        She asked whether I had really put _besom_. I said that I had, and had underlined it, since she seemed to. It
        was the first time I saw her teeth.`,
    },
    {
      text: `
        At the door she said, “If you must talk to her, Mr Vell, talk to somebody else as well. I have tea at four.”`,
    },
    {
      requires: 'praisedSpines',
      text: `
        That night I went along our shelves with the lamp and a packet of slips, and corrected the binder’s initial in
        the catalogue. There were six hundred and twelve.`,
    },
    {
      requires: 'heldPress',
      text: `
        I said that I should not like to be in the way. She said that I should be hanging from the press, where I
        would be in nobody’s, and that I might put some stones in my pockets.`,
    },
  ],
};
