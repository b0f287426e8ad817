export default {
  chapterNo: 8,
  title: 'The Binding',
  dateline: 'April and May 1887',
  teaser: 'A telegram, and a situation vacant.',
  minTrustLevel: 11,
  blocks: [
    {
      text: `
        The telegram came on the fourth of April, addressed to the Athenaeum, and the boy, finding no such place,
        brought it to me where I was sorting wet Topography in the Corn Exchange. It had been handed in at Batavia, in
        Java, at six shillings and tenpence a word. There were two.

        > RENEW MOONSTONE

        They had been nine days in the rigging when a Norwegian took them off, outward bound with lamp oil and not
        inclined to go out of her way. All fourteen. The owners had that by a later wire; but I had run to Mrs
        Garbutt’s by then, and I knew, because Ned would never have joked with a man short.

        He came home by steamer in the middle of May, lacking two toes. I was on the quay. When there were about four
        yards of water left, he held up a thing like a loaf of grey bread, which he had kept inside his shirt through
        all of it, and had read aloud in the mizzen top, twice.`,
    },
    {
      requires: 'shoutedToSea',
      text: `
        “I should have liked to see the whale!” I bawled, having practised.

        “I know!” he said. “Who took the damned diamond?”`,
    },
    {
      requires: 'askedPilot',
      text: `
        I had a speech ready, but it was only the one on top. I held out my arms like a man carrying a tray.

        “Never mind that,” he said, into my collar. “Who took the damned diamond?”`,
    },
    {
      requires: 'reckonedFine',
      text: `
        The fine came to two shillings. I paid it myself.`,
    },
    {
      text: `
        I want you to look well at that May. I had my brother. I had tea at four. The Committee was to build again,
        and had offered me Dr Crake’s place, by daylight. I could not walk down Capstan Street for people telling me
        how they did. I was as happy as I have ever heard of anyone being; and I found that I kept thinking about the
        book.

        It lay in Grape Lane, waiting for my hand to heal so that I could attend. Keziah would sign, and it would be
        sewn up again, empty. And some night in 1920, or 2020, somebody would be awake at three with nobody they could
        tell yet, and would open it, and it would be paper.`,
    },
    {
      prompt: 'Why did I want it? Both are true.',
      options: [
        {
          id: 'forUse',
          label: 'Because you were good at it',
          summary: 'I came into this book because listening was the one thing I had found I was good at.',
        },
        {
          id: 'forCuriosity',
          label: 'Because you wanted to know what happens next',
          summary: 'I came into this book because I could not bear to miss what happens next.',
        },
      ],
    },
    {
      requires: 'forUse',
      text: `
        I had been thirty-eight years finding the one thing I could do, and here was the only permanent situation in
        that line. Any sound man could run the new library. I thought of Mr Dunnock, going down the stairs two at a
        time, and I wanted it as Ned had wanted the sea.`,
    },
    {
      requires: 'forCuriosity',
      text: `
        I had come to people so late, and they had turned out to be a serial. I wanted the next number. I wanted to
        know what Tib’s grandchildren would worry about, and what they would have for breakfast. Ned had once bought
        me a passage and I had been afraid to go. Here was another boat.`,
    },
    {
      text: `
        I put it to Keziah. She asked what I was running from, and I said, nothing. She asked what I should be sorry
        to leave, and I was still writing when the candle went.

        > That is a proper load. But ask them. If one of them says no, it is no.

        Ned said that he was in no position to object to a man’s going a long way off, and that I should be easier to
        write to than he was. Tib asked if I would still do spelling. That left Honor.`,
    },
    {
      prompt: 'Will you hear what she said?',
      options: [
        {
          id: 'heardHonor',
          label: 'Yes, if you can tell it',
          summary: 'Honor made me promise always to send my keepers back to the people in their lives.',
        },
        {
          id: 'sparedHonor',
          label: 'No. Keep that for yourself',
          summary: 'There is one conversation with Honor that I keep to myself, and I am grateful not to be pressed.',
        },
      ],
    },
    {
      requires: 'heardHonor',
      text: `
        “I’ve lost one to that book already,” she said. She went on paring leather until it was too thin to use. “I
        had thought, you know, that you might go on coming to tea.”

        I said that I had thought so too, and that she need only say the word.

        “I know. That’s why I shan’t.” It took her three days. “You’ll send them upstairs, Ambrose. Whoever they are.
        You’ll hear them out, and then you’ll send them upstairs to say it to somebody with a face.”

        I promised.`,
    },
    {
      requires: 'sparedHonor',
      text: `
        Thank you. You are the first who has offered.

        It took three days, and some of it was on the pier. There was another life to be had, a good one, and we both
        walked all round it and looked in at the windows. I will not have you think it cost nothing, or that I was the
        only one who paid. At the end she made one condition, on behalf of all daughters listening through floors, and
        I try to keep it.`,
    },
    {
      text: `
        We did it on the last night of May, with the bindery door open for the warmth. Honor slid her knife under the
        two threads. A signature came up, square and black, taking the whole width of the page; and beneath it,

        > Gone over.

        We waited, but she did not add the rest. There was a smell of river. Mr Pybus, who had not been told the hour,
        said afterwards that about eleven he heard somebody ship a pair of oars on the far side, very neatly, and a
        woman’s voice calling to someone named Ann.`,
    },
    {
      requires: 'gaveStars',
      text: `
        Tib had asked to see _stella_ once more beforehand, in case I should not have the knack of it, and there was a
        little blue still lying in the gutter of the page.`,
    },
    {
      requires: 'gaveQuestion',
      text: `
        Garbutt had sent round a cake of his own baking, for the voyage. It was everything that his wife had said.`,
    },
    {
      requires: 'forUse',
      text: `
        “You’ll be good at it,” said Ned, and blew his nose. It is the only testimonial I ever had.`,
    },
    {
      requires: 'forCuriosity',
      text: `
        “Find out if they ever fly,” said Ned, and blew his nose. I was able to tell him in 1903; he had missed it,
        being at sea.`,
    },
    {
      text: `
        Then Honor sewed, and I wrote my name on the first leaf, and sat by her while the stitches went in.`,
    },
    {
      prompt: 'One may bring a single thing. What did I take?',
      options: [
        {
          id: 'tookCard',
          label: 'The card from your desk',
          summary: 'The one thing I brought into this book was the card from my old desk.',
        },
        {
          id: 'tookCloves',
          label: 'The smell of that room',
          summary: 'The one thing I brought into this book was the smell of paste and cloves.',
        },
      ],
    },
    {
      requires: 'tookCard',
      text: `
        It had come through the fire in its drawer, a little toasted. I had lettered it to keep people off, and it
        amused me that not a word would need altering. Honor pasted it under the endpaper. If you press, you can feel
        the edge.`,
    },
    {
      requires: 'tookCloves',
      text: `
        Paste, hot brass, stewed tea and oil of cloves. I breathed it until I had it by heart. Keziah had warned me
        that I should be tempted to put out my own things to make room, and that I was to keep one back. I have it
        still.`,
    },
    {
      text: `
        It did not hurt. The lamp drew off, and became a light on a bank. The last thing I felt in the world was a
        small, hot, crooked pressure, just inside the back board, an inch long.

        She had found a job that deserved it.`,
    },
  ],
};
