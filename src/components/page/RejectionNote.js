import { MAX_PAGE_CHARACTERS } from '../../constants/limits.js';
import { formatCount } from '../../utils/text.js';
import AppText from '../ui/AppText.js';
import CorrespondentNote from './CorrespondentNote.js';

const MESSAGES = {
  empty: {
    line: 'The page is bare. Pray write something first.',
    hint: 'Write anywhere, or choose the keyboard to type.',
  },
  lowConfidence: {
    line: 'Forgive me, I cannot make that out. Would you write it again?',
    hint: 'Nothing was sent, and no ink was spent.',
  },
  recognitionFailed: {
    line: 'My eyes fail me just now. Would you try again, or type it?',
    hint: 'Handwriting could not be read on this device. Your ink is safe.',
  },
  tooLong: {
    line: 'That is more than one leaf will hold.',
    hint: `A page holds ${formatCount(MAX_PAGE_CHARACTERS, 'character')}. Nothing was lost.`,
  },
  alreadySealed: { line: 'This page is already sealed.', hint: 'You will find it behind the clasp.' },
};

const RejectionNote = ({ layout, rejection }) => {
  const { line, hint } = MESSAGES[rejection];
  return (
    <CorrespondentNote
      layout={layout}
      text={line}
      testID={rejection === 'lowConfidence' ? 'reply' : 'seal-rejection'}
    >
      <AppText variant="caption" color="paperLabel">
        {hint}
      </AppText>
    </CorrespondentNote>
  );
};

export default RejectionNote;
