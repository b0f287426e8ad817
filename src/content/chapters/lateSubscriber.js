export default {
  chapterNo: 102,
  title: 'The Late Subscriber',
  dateline: 'October 1879',
  teaser: 'Miss Orrery has not finished her novel.',
  blocks: [
    {
      text: `
        Miss Orrery died on the twentieth of October, two-thirds of the way through _Lady Audley’s Secret_. She had
        been a subscriber for forty years and had never left a book unfinished, even Southey.

        On the twenty-fourth I found the third volume on the table by the window. I shelved it. On the twenty-fifth it
        was there again, with the chair drawn up, and the air thereabouts was cold and smelt of peppermint. It lay
        open at the first page. It was at the first page on the twenty-sixth, too, and the cold had taken on a quality
        that I remembered from occasions when she had been kept waiting.

        She could get it off the shelf, you see, by main force of character. But she could not manage anything so fine
        as a leaf.`,
    },
    {
      prompt: 'How did I oblige her?',
      options: [
        { id: 'turnedLeaves', label: 'You turned the pages' },
        { id: 'readAloud', label: 'You read it aloud' },
      ],
    },
    {
      requires: 'turnedLeaves',
      text: `
        I stood at her shoulder like a young man at a piano, and turned when the peppermint grew impatient. She was a
        quicker reader dead than alive, having no longer to hunt for her spectacles.`,
    },
    {
      requires: 'readAloud',
      text: `
        I sat down opposite and began. I have no gift for it, and at first I did not do the voices; but the ink froze
        in the well, and after that I did them.`,
    },
    {
      text: `
        We took five nights. On All Hallows’ Eve, at about four, we came to the last gathering, and I found that some
        wretch had torn out the final leaf to light his pipe.

        The gas sank to a bead. Frost ran across the table to my cuff.`,
    },
    {
      prompt: 'What was I to do?',
      options: [
        { id: 'inventedEnding', label: 'Make up an ending' },
        { id: 'confessedLoss', label: 'Confess' },
      ],
    },
    {
      requires: 'inventedEnding',
      text: `
        I said that I happened to have it by heart, and gave her five minutes of my own, in which everybody was
        forgiven and a lady very like Miss Orrery was found to have been right all along. There was a pause. Then, on
        the frosted table, a fingertip wrote _Trash_; and under that, more slowly, _Thank you_.`,
    },
    {
      requires: 'confessedLoss',
      text: `
        I told her the truth, and that I could have another copy from Mudie’s by Thursday week. There was a pause.
        Then the frost drew back, and I had the distinct impression of someone settling her shawl. It came to me that
        she had lived alone, and that it might not have been altogether the plot she came for. I was in no hurry to
        post the order.`,
    },
    {
      text: `
        Her subscription ran to Christmas, and I saw no reason to refund it. But I have made it a rule ever since to
        look at the end of a book before I lend it, just to see that it is there.`,
    },
  ],
};
