import { useRef } from 'react';
import { createContact, getMaxDistance, isDeliberatePress } from '../../rules/contacts.js';
import usePenStore from '../../stores/penStore.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';

/** A control on the writing surface. It ignores pen strokes, and touches made while the pen writes or hovers. */
const DeskControl = ({ as: Control = FeedbackPressable, onPress, ...controlProps }) => {
  const lastContact = useRef(null);

  const handlePointerDown = ({ nativeEvent }) => {
    lastContact.current = createContact(nativeEvent, performance.now());
  };

  const handlePointerMove = ({ nativeEvent }) => {
    const contact = lastContact.current;
    if (contact?.pointerType === nativeEvent.pointerType) {
      contact.maxDistance = getMaxDistance(contact, nativeEvent);
    }
  };

  // A press from a keyboard or screen reader has no pointer.
  const handlePress = () => {
    const contact = lastContact.current;
    lastContact.current = null;
    if (!contact || isDeliberatePress(contact, usePenStore.getState())) {
      onPress();
    }
  };

  return (
    <Control
      {...controlProps}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPress={handlePress}
    />
  );
};

export default DeskControl;
