export default {
  chapterNo: 1,
  title: 'The Night Desk',
  dateline: 'November 1886',
  teaser: 'A book is returned that was never lent.',
  minTrustLevel: 0,
  blocks: [
    {
      text: `
        The Culverby Athenaeum stayed open all night because of a slip in a will. Alderman Foss had meant to endow a
        reading room for the use of mariners at all tides. His solicitor wrote _at all times_, and sixty years later
        there I sat, from ten until six, at seventy pounds a year and my coals.

        It suited me. I was thirty-eight, and fond of mankind in the way that one may be fond of Peru. I had lettered
        a card, which I stood on the desk whenever I heard boots on the stair:

        > The Sub-Librarian is in the stacks. Please write in the book.

        Then I went and stood behind Natural History until the boots had put their enquiry in the enquiry book and
        gone away. I answered every one, fully, by morning. There were people in that town whom I had guided through
        probate, bee-keeping and the loss of their faith, and who could not have picked me out of a crowd of two.

        I have been over what follows so often that it has worn into several paths. Where it forks you shall choose,
        and I will swear to whichever you like. It was the ninth of November, raining hard, and there were two other
        souls in the building, one of them officially.`,
    },
    {
      prompt: 'Whom will you meet first?',
      options: [
        {
          id: 'metPilot',
          label: 'The one who was allowed to be there',
          summary: 'I am fond of recalling old Mr Pybus, a harbour pilot who slept in my reading room.',
        },
        {
          id: 'metMice',
          label: 'The one who was not',
          summary: 'I used to leave half my supper on a library shelf, and blame the mice.',
        },
      ],
    },
    {
      requires: 'metPilot',
      text: `
        Mr Pybus had been a harbour pilot for forty years and could not sleep lying down, or in a house where his wife
        no longer was. He came at eleven, took the chair by the stove, and spread the _Shipping Gazette_ over his
        face. From beneath it he could tell you the wind to half a point.

        “Backing,” he said that night. “Something’ll come in on this.”

        The other soul lived behind Sermons, where the flue ran, and appeared in my accounts as mice.`,
    },
    {
      requires: 'metMice',
      text: `
        The flue ran behind Sermons, and nobody had called for a sermon since the Crimea. In September I had found a
        nest there, made of sacking, with one small boot in it. The rules obliged me to report vagrants. They were
        silent upon vermin, so each night I left half my supper on top of Archbishop Tillotson and put down fourpence
        a week to mice. The mice were about eight years old, and had a cough.

        The official soul was Mr Pybus, a retired pilot, asleep by the stove under the _Shipping Gazette_.`,
    },
    {
      text: `
        At ten past two the brass flap in the street door lifted, stayed lifted for about as long as it takes to
        change one’s mind twice, and fell. Something dropped into the returns basket.

        Nobody returns a book at ten past two with an easy conscience. We had had them back at that hour with rashers
        in them, and once with a bullet. I took the lamp down.`,
    },
    {
      prompt: 'What did I do at the foot of the stairs?',
      options: [
        {
          id: 'ranOutside',
          label: 'You unbolted the door and gave chase',
          summary: 'I once ran the length of Capstan Street in the rain without my hat.',
        },
        {
          id: 'examinedParcel',
          label: 'You examined the evidence',
          summary: 'I can tell a good deal about a book by smelling it.',
        },
      ],
    },
    {
      requires: 'ranOutside',
      text: `
        I astonished myself. I ran the whole length of Capstan Street without a hat, calling “I beg your pardon!” at a
        grey cloak, which walked faster. Under the lamp at the fish market it put up a hand to hold its hood, and the
        edge of the hand glittered, as though its owner had been stroking a picture frame. Then a dray came between
        us. I squelched home and looked in the basket.`,
    },
    {
      requires: 'examinedParcel',
      text: `
        I let the footsteps go, and was relieved to. The parcel had been done up in grey paper by someone who could
        fold a corner as sharp as a chisel, and tied with linen thread in a knot I did not know. I put my nose to it,
        as any librarian will when he is alone. Flour paste, and oil of cloves. I cut the thread and saved it in my
        waistcoat.`,
    },
    {
      text: `
        You know what I found, for you have your hand on it. It wore an older coat then, brown calf rubbed nearly to
        suede, but the red ribbon was the same, and the clasp, and that brass hook which fastens to nothing. There was
        no title. I turned every leaf, and every leaf was blank; yet the corners were soft and dark with thumbing. I
        had never seen a book so thoroughly read.

        Now, a lending ledger has two columns, _Lent_ and _Returned_, and the whole of my religion was that the one
        comes before the other. I searched back to 1826. It was stocktaking week, and we were short of just one
        volume, the second of _The Moonstone_, and I knew too well who had that. This book had never left us. It had
        simply come back.`,
    },
    {
      prompt: 'How was I to enter it?',
      options: [
        {
          id: 'enteredTruth',
          label: 'Truthfully, and spoil the ledger',
          summary: 'I once spoiled a perfect ledger rather than write a false line in it.',
        },
        {
          id: 'enteredPencil',
          label: 'In pencil, so that it hardly counted',
          summary: 'When I cannot face a fact, I enter it in pencil.',
        },
      ],
    },
    {
      requires: 'enteredTruth',
      text: `
        I wrote it under _Returned_, in ink, and left the other column empty. After eleven years without a fault, the
        gap looked like a drawn tooth. Dr Crake, the Librarian, found it next day and left me a note consisting of a
        question mark.`,
    },
    {
      requires: 'enteredPencil',
      text: `
        I wrote it under _Returned_ in the faintest pencil we had, and left the other column empty, meaning to rub out
        the whole affair when it had been explained. I even put the india-rubber ready. Dr Crake, the Librarian,
        borrowed it next day and never brought it back.`,
    },
    {
      text: `
        That empty space was to stay empty for seventy-five years. I mention it so that you will not fret; I do get it
        filled.`,
    },
    {
      requires: 'ranOutside',
      text: `
        I hung my coat on the stove rail, where it steamed like a horse. It was only then that I thought to wonder at
        it: four minutes in that street had soaked me to the shirt, and the book, which had been carried through the
        whole town, had not a spot on it.`,
    },
    {
      requires: 'examinedParcel',
      text: `
        I smoothed out the grey wrapper to put it by, and found that something had been written on the inside and
        scored through. Held to the lamp, it gave up three words: _Yours, I believe._ The pen had gone right through
        the paper at the comma.`,
    },
    {
      text: `
        Towards five the rain stopped. I had put the book at the far corner of the desk, and found that I was sitting
        up rather straight, and had moved my crusts out of its sight.`,
    },
    {
      requires: 'metPilot',
      text: `
        “Who’s that come in?” said Mr Pybus, under the _Gazette_.

        “Nobody. It is only a book.”

        “Ah,” he said. “Well, ask her if she wants the fire made up.”`,
    },
    {
      requires: 'metMice',
      text: `
        “Mister,” said Sermons, which had never spoken before. “Who’s the lady?”

        I said that there was no lady.

        “Oh,” said Sermons, and coughed. “Only she’s waiting for you to say something.”`,
    },
  ],
};
