export default {
  chapterNo: 6,
  title: 'What the Book Asked',
  dateline: 'February and March 1887',
  teaser: 'An enquiry for the night desk, from within.',
  minTrustLevel: 8,
  blocks: [
    {
      text: `
        It took her another week, and then she put it in the proper form, as an enquiry.

        > Wanted, by a reader, her name.

        It had not been coyness, that first night. A book holds only so much, and whenever she had been pressed for
        room she had put out something of her own rather than something she had been trusted with. Her mother’s face
        had gone to make space for a corporal’s sisters. She had not missed the name until she went to look for it.

        > And I am tired, Mr Vell. You have seen my ink. A tenant may go when she likes, if the sewing is cut and she
        signs herself out. But I must have something to sign.

        I asked what would become of the book. It would be a book, she said; somebody might keep accounts in it.
        Unless another tenant offered.

        I must tell you now about the worst of that winter. I had borne up very well while there were others to attend
        to, and had not slept since. I thought of that dry boat in the fog, where one did not feel the waiting, and I
        wrote, very quickly, _Take me._

        I had never seen her angry. The nib marks came up through the paper like nails.

        > I will not. I carry nobody who is only leaving. You would be no use in here and you are wanted out there,
        and what ails you is grief, which mends, though you will not thank me for saying so. Shut me up this minute
        and go and tell a living soul what you just told me.`,
    },
    {
      prompt: 'Whose door did I knock at?',
      options: [
        {
          id: 'toldHonor',
          label: 'Miss Tapsell’s',
          summary: 'At my lowest I went to a friend’s door at five in the morning, and have always been glad I did.',
        },
        {
          id: 'toldPybus',
          label: 'You had only to lift a newspaper',
          summary: 'At my lowest I told old Mr Pybus how things were with me, and have always been glad I did.',
        },
      ],
    },
    {
      requires: 'toldHonor',
      text: `
        It was five in the morning. She came down in her father’s overcoat and heard me out on the step. Then she
        brought me in, and gave me a heap of printed sheets and a bone folder, and we folded the Harbour
        Commissioners’ annual report until it was light. “You’ll come tomorrow as well,” she said. “I’m not asking.” I
        went for nineteen days running. Somewhere in the second week I noticed that I was hungry.`,
    },
    {
      requires: 'toldPybus',
      text: `
        He took the _Gazette_ off his face and folded it, a thing I had never seen. He said he had been that way
        himself, the winter after Martha, and had told the lock-keeper; and that it was like fog, in that you could
        not see the end of it from inside, and it ended. Thereafter he happened to be walking my way each morning, and
        happened to want breakfast. Somewhere in the second week I noticed that I did too.`,
    },
    {
      text: `
        So I came back to the enquiry in a fitter state, and it was the best I was ever set. She could tell me
        nothing. But I had three months of her conversation by heart, and it struck me that a person may lose her name
        and still go about covered in her address.`,
    },
    {
      prompt: 'Which thread did I pull?',
      options: [
        {
          id: 'followedSpeech',
          label: 'The way she talked',
          summary: 'I once traced a woman’s whole history from her turns of speech.',
        },
        {
          id: 'followedHook',
          label: 'The hook that fastens to nothing',
          summary: 'The brass hook on this book came off a ferry lantern; I traced it myself.',
        },
      ],
    },
    {
      requires: 'followedSpeech',
      text: `
        _Sit in the middle. What are you carrying? You are the one on the bank._ I had taken these for figures of
        speech, being a person who had never done anything. I wrote them on slips and dealt them out along the table,
        and Tib, spelling through them with her finger, said, “She’s got a boat.”

        “Where does it go?”

        “Nowhere. Just across.”`,
    },
    {
      requires: 'followedHook',
      text: `
        Miss Tapsell had said it came off a lantern. I took a rubbing of it round the chandlers, and the oldest of
        them said his grandfather had had one like it: you hung your light from an eye on a post, so that people
        wanting the ferry could see where to stand. This one had been wrenched. There was a sliver of the eye still in
        the crook.`,
    },
    {
      requires: 'askedDate',
      text: `
        And she did not hold with bridges. I could have kicked myself round the gallery.`,
    },
    {
      requires: 'askedRoom',
      text: `
        _Somebody hails, and you pull for the light._ She had as good as given me her card.`,
    },
    {
      text: `
        There had been no ferry at Culverby for a hundred years. But I knew where there was a causeway that led to
        nothing, and a post with a broken brass eye.

        We had to wait for the great tides of March. Four of us went out, Mr Pybus leading, Tib on his shoulders, Miss
        Tapsell with her second-best paring knife. We had about twenty minutes. She took the barnacles off that stone
        as if it were a Caxton, and the words I had thought so dreadful in January came out with their neighbours
        round them. It was no epitaph. It was only the notice she had had cut for customers, to save repeating
        herself.

        > KEZIAH THOLE, FERRY. GONE OVER. BACK DIRECTLY.

        I had brought the book, and a bottle of ink in my glove.`,
    },
    {
      prompt: 'Who wrote it in?',
      options: [
        {
          id: 'tibWroteName',
          label: 'Tib, in her new capitals',
          summary: 'I let Tib be the one to give Keziah Thole her name back.',
        },
        {
          id: 'hailedFerry',
          label: 'You did, as one hails a boat',
          summary: 'I gave Keziah Thole her name back by hailing her, as one hails a ferry.',
        },
      ],
    },
    {
      requires: 'tibWroteName',
      text: `
        Tib did it kneeling on my coat, with her tongue out. She had not met a Z before and thought it a great lark.
        The letters stood a moment, all sizes, and went down.`,
    },
    {
      requires: 'hailedFerry',
      text: `
        It did not seem a thing to be merely handed over, like an umbrella. I stood where her passengers had stood,
        and rested the book on the post, and wrote as large as the page allowed: _Keziah Thole! Ferry!_`,
    },
    {
      text: `
        The water had begun to feel its way among the stones before anything came.

        > Oh, so I am.

        And then, in a rush, blacker than I had seen it for weeks:

        > I had a green boat. I had a sister Ann. It was a penny, and a halfpenny for a pig.`,
    },
    {
      requires: 'tibWroteName',
      text: `
        She added that it had never been better written, and that she would know, having signed with a cross until she
        was sixty. Tib was insufferable for days, and put a Z in everything.`,
    },
    {
      requires: 'hailedFerry',
      text: `
        And underneath, from sheer habit, after a hundred and forty years: _Coming, coming. Keep your wig on._`,
    },
    {
      requires: 'toldHonor',
      text: `
        Going back, Miss Tapsell took my arm, on account of the weed. “You were enjoying yourself,” she said. I said I
        was afraid I had been. “Well, come tomorrow anyway.”`,
    },
    {
      requires: 'toldPybus',
      text: `
        Going back, Mr Pybus looked me over as he might a sky. “Lifting,” he said. I said I thought it was. He went on
        happening to want breakfast, all the same.`,
    },
    {
      text: `
        Miss Tapsell offered to cut the sewing that same night. But Keziah said that she would see the month out, if
        it was all one to us. The child had only got as far as capitals.`,
    },
  ],
};
