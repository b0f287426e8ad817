export default {
  chapterNo: 101,
  title: 'The Turnip Lantern',
  dateline: 'October 1860',
  teaser: 'Two small boys keep watch in a church porch.',
  blocks: [
    {
      text: `
        It was believed in Culverby that whoever sat in the church porch at midnight on All Hallows’ Eve would see the
        shapes of all those who were to be drowned that year, going in to be prayed for. I was twelve, and proposed to
        disprove it. My brother Ned was six, and came because he had the lantern.

        You have pumpkins now, I understand, which can be hollowed with a spoon. We had the turnip. It took three days
        and a chisel, and when lit it smelt like the end of the world.`,
    },
    {
      prompt: 'What face had we given it?',
      options: [
        { id: 'carvedDemon', label: 'A demon’s' },
        { id: 'carvedAunt', label: 'Your Aunt Maria’s' },
      ],
    },
    {
      requires: 'carvedDemon',
      text: `
        We had aimed at a demon, but the chisel slipped, and it had the look of someone who has been asked a question
        in French.`,
    },
    {
      requires: 'carvedAunt',
      text: `
        We had not meant to. It emerged as we worked, about the mouth, and by the third day we were both lowering our
        voices in front of it.`,
    },
    {
      text: `
        We set it on the bench between us. I had a notebook, ruled in two columns. The clock struck; the fog came up
        through the graves; and on the last stroke I saw, quite distinctly, a line of grey figures coming in at the
        lych-gate, low to the ground, with their heads bowed. One of them coughed.`,
    },
    {
      prompt: 'What did the young philosopher do?',
      options: [
        { id: 'shutEyes', label: 'Shut his eyes' },
        { id: 'coveredNed', label: 'Covered his brother’s' },
      ],
    },
    {
      requires: 'shutEyes',
      text: `
        I shut my eyes and recited the kings of England. I had reached Stephen when I felt the bench lighten, and
        looked, and there was Ned going down the path with the turnip held up in both hands.`,
    },
    {
      requires: 'coveredNed',
      text: `
        I clapped my hand over Ned’s eyes, for I had had the sudden idea that he might see himself. He bit it, picked
        up the turnip, and went off down the path.`,
    },
    {
      text: `
        “You can have our light,” I heard him say. “It’s dry in the porch.”

        They were Mr Harker’s sheep. They came in out of the fog, eleven of them, and stood on our feet, and the
        foremost ate the lantern, candle and all.

        I wrote _Sheep_ in the second column, and considered that I had won. It was years before it occurred to me
        that Ned had not known they were sheep. He had thought that they were the drowned, and that they looked cold.`,
    },
  ],
};
