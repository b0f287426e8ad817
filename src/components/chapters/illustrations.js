import bindersDaughter from '../../assets/chapters/bindersDaughter.jpg';
import binding from '../../assets/chapters/binding.jpg';
import eveningBell from '../../assets/chapters/eveningBell.jpg';
import fireInTheStacks from '../../assets/chapters/fireInTheStacks.jpg';
import lateSubscriber from '../../assets/chapters/lateSubscriber.jpg';
import lowWater from '../../assets/chapters/lowWater.jpg';
import nightDesk from '../../assets/chapters/nightDesk.jpg';
import otherKeepers from '../../assets/chapters/otherKeepers.jpg';
import returnedVolume from '../../assets/chapters/returnedVolume.jpg';
import thirteenWords from '../../assets/chapters/thirteenWords.jpg';
import turnipLantern from '../../assets/chapters/turnipLantern.jpg';
import whatTheBookAsked from '../../assets/chapters/whatTheBookAsked.jpg';

export const ILLUSTRATION_ASPECT_RATIO = 3 / 2;

/** By chapterNo. scripts/renderChapterArt.js generates the images. Cards crop to the centre by default. */
export const ILLUSTRATIONS = {
  1: {
    source: nightDesk,
    description: 'An oil lamp and a clasped book on a library desk, with rain on the harbour outside.',
  },
  2: {
    source: returnedVolume,
    description: 'An open book asks, What are you carrying? Letters rise from its pages.',
  },
  3: {
    source: bindersDaughter,
    description: 'A woman beside a book press lifts a leaf of gold on a knife.',
  },
  4: {
    source: lowWater,
    description: 'Two men at the end of a causeway at dawn, with the ghost of a ship in the clouds.',
  },
  5: {
    source: thirteenWords,
    description: 'Women in shawls, a child and an old man watch a night sky rise from a book.',
  },
  6: {
    source: whatTheBookAsked,
    cardCropStyle: { width: '120%' },
    description: 'A lantern hangs from a barnacled post, and a woman stands in a green boat.',
  },
  7: {
    source: fireInTheStacks,
    description: 'Between burning shelves, a child holds an open book over her head. Rain falls from it.',
  },
  8: {
    source: binding,
    description: 'A book in a sewing frame, beside a door open on a moonlit river.',
  },
  9: {
    source: otherKeepers,
    description: 'A night train crosses a viaduct above lit windows and an open ledger.',
  },
  101: {
    source: turnipLantern,
    cardCropStyle: { height: '140%', bottom: 0 },
    description: 'A carved turnip glows in a church porch, watched from the graveyard.',
  },
  102: {
    source: lateSubscriber,
    description: 'A transparent old lady in spectacles sits over a book, in a frosted library.',
  },
  103: {
    source: eveningBell,
    description: 'A bell swings under the evening star, with scraps of handwriting on either side.',
  },
};
