export default {
  chapterNo: 2,
  title: 'The Returned Volume',
  dateline: 'November 1886',
  teaser: 'Somebody writes in the wrong book.',
  minTrustLevel: 3,
  blocks: [
    {
      text: `
        The fault lay with my card. _Please write in the book_, it said, and for a week there had been two books on
        the desk.

        On the sixteenth, at three in the morning, I heard boots and retired as usual behind Natural History. Through
        the gap left by Yarrell’s _Fishes_ I watched young Mr Dunnock of the ropeworks come in, wearing a nightshirt
        under his overcoat and something pale down one shoulder. He read the card. He opened the wrong book, wrote a
        line, and laid his forehead on the blotter.

        Then he lifted it again, and stared, and wrote another line. This went on for twenty minutes. Once he laughed.
        At the end he blew his nose, said “Thank you, ma’am,” to the furniture, and went down the stairs two at a
        time.

        Nobody had ever left my desk in that condition. I reached the page as the last of his ink was sinking into it,
        like a wave into sand. He had asked whether we had any work on babies that will not stop. I should have given
        him Chavasse, with the page numbers.

        I considered the possibilities in order: that it was a chemical trick; that it was the cheese; that I had been
        eleven years on nights. Then I trimmed the lamp, and dipped my pen, and let it dry, and dipped it again.`,
    },
    {
      prompt: 'What did I write?',
      options: [
        {
          id: 'citedRule',
          label: 'Rule Fourteen',
          summary: 'My first words in this book were a rule against writing in books.',
        },
        {
          id: 'askedWho',
          label: '“Who is there?”',
          summary: 'My first words in this book were “Who is there?”, and I blotted them.',
        },
        {
          id: 'saidEvening',
          label: '“Good evening”',
          summary: 'My first words in this book were “Good evening”, at half past three in the morning.',
        },
      ],
    },
    {
      requires: 'citedRule',
      text: `
        _Readers are reminded_, I wrote, _that it is forbidden to write in the books._ I had reached the full stop
        before I saw the weakness of my position. The words sank. Others rose where they had been, brown and square,
        like things cut with a knife.

        > Then we are both for the gallows. Good evening.`,
    },
    {
      requires: 'askedWho',
      text: `
        _Who is there?_ I wrote, and my hand shook so that the question mark had a pup. The words sank. Others rose
        where they had been, brown and square, like things cut with a knife.

        > That is for me to call. You are the one on the bank.`,
    },
    {
      requires: 'saidEvening',
      text: `
        _Good evening_, I wrote, since whatever it might be, it was a guest. The words sank. Others rose where they
        had been, brown and square, like things cut with a knife.

        > It is half past three and the tide making. But it is prettily meant.`,
    },
    {
      text: `
        I believe I stood up.

        > Sit down, you will have us over. In the middle. Now, what are you carrying?

        I did not care for the question, and asked what she had prescribed for Mr Dunnock. She said that was Mr
        Dunnock’s affair, and that she never carried one person’s parcels to another. I had it from him, later. She
        had prescribed nothing. She had asked the baby’s name, and whom it took after, and when he had last had
        anything to eat; and by and by he had recollected that his wife had a sister in the next street.

        I drew a catalogue slip towards me, as a drowning man might.`,
    },
    {
      prompt: 'What did I ask her, for the catalogue?',
      options: [
        {
          id: 'askedDate',
          label: 'How long she had been in there',
          summary: 'I once spent a night explaining railways to the lady who had this book before me.',
        },
        {
          id: 'askedRoom',
          label: 'What it was like in there',
          summary: 'I was told that living in this book is like sitting in a boat in fog, and it is.',
        },
      ],
    },
    {
      requires: 'askedDate',
      text: `
        She thought there had been a King George. I asked which, and she said she had not known there were to be more
        than two. Her late keepers had not been much for news. I told her about the railways, and she wanted to hear
        what they did on coming to a river. When I said that they went over by a bridge, the page stayed empty for a
        full minute.

        > I do not hold with bridges.`,
    },
    {
      requires: 'askedRoom',
      text: `
        She took some time over it.

        > Like sitting in a boat in a fog, quite dry. You do not feel the waiting. Then somebody hails, and you see a
        bit of a light, and you pull for it. I never know who it will be. I have not got tired of that.

        I have since had leisure to improve on this description, and have not.`,
    },
    {
      text: `
        I came to the line marked _Author_, and asked her name. She said that it would keep. I explained that
        everything in the building had to be entered under something, and that scholars, when they mean _in the same
        place as before_, put _ibid_.

        > That is me all over. Mrs Ibid. Now I have answered yours, and you have stepped round mine twice. What are
        you carrying?`,
    },
    {
      requires: 'enteredTruth',
      text: `
        The ledger lay at my elbow with its honest gap. I had told the truth once that month already, and felt that it
        might become expected.`,
    },
    {
      requires: 'enteredPencil',
      text: `
        I noticed that I had put down the pen and picked up the pencil. She said she could not read pencil; it had no
        weight.`,
    },
    {
      text: `
        The stove ticked. Mr Pybus’s newspaper rose and fell.`,
    },
    {
      prompt: 'What did I declare?',
      options: [
        {
          id: 'declaredBrother',
          label: 'That you had a brother at sea',
          summary: 'The first private thing I ever wrote in this book was that I had a brother at sea.',
        },
        {
          id: 'declaredNothing',
          label: 'Nothing whatever',
          summary: 'Asked what was weighing on me, I once said “Nothing whatever”, and was not believed.',
        },
      ],
    },
    {
      requires: 'declaredBrother',
      text: `
        _I have a brother at sea_, I wrote, _and we did not part well._ It was twelve words, and I had to go and walk
        round Topography afterwards. When I came back she had put only,

        > What do you call him?

        Ned, I said. I had not written it since August.`,
    },
    {
      requires: 'declaredNothing',
      text: `
        _Nothing whatever_, I wrote. _I am very comfortably situated._

        > I had a curate say that, and he put us down four inches. Well, hold it on your knees if you would rather.
        There is no hurry on this side.

        She did not ask again. I had been braced for it, and was a little put out.`,
    },
    {
      text: `
        We went on until the window turned grey. I could not have told you that she said anything wise; she chiefly
        wanted to know what happened next. But I walked home along the quay and bought a hot roll, and asked the baker
        how he did, and he was so alarmed that he told me.`,
    },
    {
      requires: 'citedRule',
      text: `
        That afternoon I amended Rule Fourteen, in the framed copy on the stairs, by the insertion of the word
        _generally_. It hung so for the rest of the building’s life, and Dr Crake passed it twice a day.`,
    },
    {
      requires: 'askedWho',
      text: `
        She had been right about whose call it was. Ever afterwards, before I had so much as wiped my nib, I would
        find _Who is there?_ waiting at the head of the page; and it is surprising how much good it does a man to have
        to answer that once a night.`,
    },
    {
      requires: 'saidEvening',
      text: `
        I said good evening to her every night thereafter, whatever the clock might say, and every night she corrected
        me and gave me the state of the tide. I checked her against the Admiralty tables. Where they differed, it was
        the Admiralty.`,
    },
    {
      text: `
        One thing more. Just before six, that first morning, I had enquired who brought her to us.

        > Somebody with good reason to hate me. I wish you would go and find her, Mr Vell. I have something of hers.`,
    },
  ],
};
