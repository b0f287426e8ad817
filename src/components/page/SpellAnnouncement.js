import { useState } from 'react';
import useTrustLevel from '../../hooks/useTrustLevel.js';
import { findUnannouncedIncantation } from '../../rules/spells.js';
import useProfileStore from '../../stores/profileStore.js';
import DeskControl from '../desk/DeskControl.js';
import PillButton from '../ui/PillButton.js';
import CorrespondentNote from './CorrespondentNote.js';

/** Teaches the next newly unlocked incantation, if there is one. */
const SpellAnnouncement = ({ layout }) => {
  const trustLevel = useTrustLevel();
  const { announcedTrustLevel, markIncantationAnnounced } = useProfileStore.getState();
  const [incantation, setIncantation] = useState(() => findUnannouncedIncantation(trustLevel, announcedTrustLevel));
  if (!incantation) {
    return null;
  }

  const handleDismiss = () => {
    markIncantationAnnounced(incantation);
    setIncantation(null);
  };

  return (
    <CorrespondentNote
      layout={layout}
      text={`I trust you with a new word. Write “${incantation.word}” alone on its line, and seal it.`}
      onFinished={() => markIncantationAnnounced(incantation)}
      testID="spell-announcement"
    >
      <DeskControl as={PillButton} label="Thank you" variant="onPaper" isSmall onPress={handleDismiss} />
    </CorrespondentNote>
  );
};

export default SpellAnnouncement;
