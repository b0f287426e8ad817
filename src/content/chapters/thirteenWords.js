export default {
  chapterNo: 5,
  title: 'The Thirteen Words',
  dateline: 'January and February 1887',
  teaser: 'The mice learn to write.',
  minTrustLevel: 7,
  blocks: [
    {
      text: `
        By the end of January I had nineteen readers a night, none of whom read. The telegraph clerk had agreed to run
        across if anything came. Mrs Garbutt, the cook’s wife, took command of the stove; stockings hung along
        Jurisprudence; Miss Tapsell looked in about midnight, to complain of what the steam was doing to the bindings,
        and stayed to cut bread.

        With so many children about, one more was not conspicuous, and the mice came out. Her name was Tib. She had no
        other, nor any notion where she had mislaid her people. She stood at my elbow, breathing, and watched the ink
        go down and the answers come up.`,
    },
    {
      requires: 'metMice',
      text: `
        “I told you there was a lady,” she said.`,
    },
    {
      requires: 'metPilot',
      text: `
        “Him under the paper said there was a lady,” she said. “I knew before him.”`,
    },
    {
      text: `
        I offered to teach her her letters. She asked what they were for.`,
    },
    {
      prompt: 'What inducement did I offer?',
      options: [
        {
          id: 'offeredLiterature',
          label: 'The treasures of English literature',
          summary: 'I once tried to tempt a child to read by reciting Milton at her.',
        },
        {
          id: 'offeredBun',
          label: 'A bun',
          summary: 'I once paid a child a bun a letter to learn the alphabet.',
        },
      ],
    },
    {
      requires: 'offeredLiterature',
      text: `
        I gave her the opening of _Paradise Lost_, with gestures. She heard me to the first full stop, which is some
        way, and asked Mrs Garbutt whether I was often took like that. I turned to the book for sympathy.`,
    },
    {
      requires: 'offeredBun',
      text: `
        We settled at a bun a letter. She learned O at once, and next night offered to learn it again. By Friday I was
        out fivepence and we had not left the vowel. I turned to the book for advice.`,
    },
    {
      text: `
        > Give the child the pen. Show her R, A, I, N, on a line by itself.

        It took a quarter of an hour, and the N was backwards twice. The third time, a drop fell on the page from
        nowhere at all. Then another; and then it was coming down steadily from margin to margin, with a smell of wet
        slates, while the blotter an inch away stayed dry.

        Tib looked at it for some time.

        “Do all the words do that?”

        “In a sense,” I said.

        There were thirteen that did it in the other sense. I supposed that they were the remains of some great system
        of sorcery, and had a monograph half planned. Mrs Ibid said they were nothing of the kind. Each had been made
        for somebody, by herself or the tenants before her, on a night when talk was no use, and the owners had left
        their stories to go with them, like the directions on a bottle.`,
    },
    {
      prompt: 'Whose word shall I tell you of?',
      options: [
        {
          id: 'heardRain',
          label: 'The one who needed rain',
          summary: 'The word rain was made for a homesick soldier in India; I like to tell of him.',
        },
        {
          id: 'heardHide',
          label: 'The one who needed to hide',
          summary: 'The word hide was made for a housemaid who had nothing of her own; I like to tell of her.',
        },
        {
          id: 'heardFire',
          label: 'The one who needed fire',
          summary: 'The word fire was made for a rector’s wife with letters she must not send; I like to tell of her.',
        },
      ],
    },
    {
      requires: 'heardRain',
      text: `
        _Rain_ was for a corporal from Kendal, in the ninth month of a Madras drought, who had stopped eating and
        could not say why. She had listened to him for weeks before she noticed that everything he told her about home
        was damp. He used to sit with his face six inches above the page. He lived to be ninety, and complained of the
        wet.`,
    },
    {
      requires: 'heardHide',
      text: `
        _Hide_ was for a housemaid in Bath whose mistress went through her box on Sundays. The girl had no secrets;
        that was what she could not bear. The first thing she ever hid was _I do not like mutton_. She would bring it
        up with a fingertip, last thing at night, and look at it, and let it sink again.`,
    },
    {
      requires: 'heardFire',
      text: `
        _Fire_ was for a rector’s wife, who was known in three parishes for the sweetness of her temper. Each evening
        she wrote to one of her acquaintance, saying exactly what she thought, and watched it burn to the corners, and
        went down to dinner. Mrs Ibid said she had never met a finer command of language, even among bargemen.`,
    },
    {
      text: `
        > They go no farther than the edge of the paper. They will not fetch a ship home, so do not let those women
        think it. They are only a way of saying I heard you.

        Tib had all thirteen in three weeks, and must be the only scholar in history who could spell _memoria_ before
        _cat_. Her favourite was _glow_. She disliked the dark, it emerged, and had been disliking it every night
        behind Sermons without troubling anyone. I took to forgetting the book on top of Archbishop Tillotson when I
        went my rounds.`,
    },
    {
      requires: 'heardRain',
      text: `
        She had the corporal’s story out of me nightly, and was severe if I altered it. She wished to know just how
        hard it could be made to rain. Mrs Ibid said that she had never had occasion to find out.`,
    },
    {
      requires: 'heardHide',
      text: `
        She had taken the housemaid much to heart. One morning I leaned my thumb on an empty page, and up came I LIK
        IT HERE. I let it sink, and did not own up for sixty years, when she said that I might tell whom I liked,
        spelling and all.`,
    },
    {
      requires: 'heardFire',
      text: `
        She had taken the rector’s wife for her model in composition, and her first complete sentence concerned the
        beadle. I corrected the spelling before we burned it.`,
    },
    {
      text: `
        On the ninth of February, Lloyd’s posted the _Ellen Dacre_ as missing, which is their word for the other
        thing. The clerk did run across. He stood with his cap off, getting his breath, and nobody helped him.

        No one went home. They sat on along the tables in their shawls, and presently I understood that they were
        looking at me, because I was behind a desk.`,
    },
    {
      prompt: 'What did I give them?',
      options: [
        {
          id: 'gaveStars',
          label: 'The stars',
          summary: 'On the worst night of that winter I opened this book and showed a roomful of people the stars.',
        },
        {
          id: 'gaveQuestion',
          label: 'A question',
          summary: 'On the worst night of that winter I asked each woman about her man, and wrote it all down.',
        },
      ],
    },
    {
      requires: 'gaveStars',
      text: `
        I put out the gas, laid the book open on the long table, and let Tib write _stella_. The paper went down and
        down into blue. Mr Pybus came and pointed with his pipe: that was the Pole, that was Capella, that was what
        you would have over you in forty-five north. It was what they had had, wherever they had got to.

        “Well, it’s not so bad,” said Mrs Garbutt. “I’d thought of it blacker.” And she began to tell me how he had
        proposed.`,
    },
    {
      requires: 'gaveQuestion',
      text: `
        I had forty thousand volumes at my back and could not think of a line. I went round to the front of the desk,
        where I had seldom been, and sat down by Mrs Garbutt, and asked her whether he was really a good cook.

        “Shocking,” she said. “Oh, shocking. He once—” and it was ten minutes before she could finish, what with one
        kind of crying and the other. Then the boatswain’s mother said that was nothing to her William.`,
    },
    {
      text: `
        I heard all thirteen of them before morning. I found I had a knack of remembering who had said what, and of
        asking after it again at the right moment. It was only cataloguing, really; but I had never before had the
        books so pleased.

        At six I opened this one to say good night. Her answer was so long in rising, and so pale when it came, that I
        held it to the lamp.

        > That was well rowed. Now I have a thing to ask you, and I have been forty years working up to it.`,
    },
  ],
};
