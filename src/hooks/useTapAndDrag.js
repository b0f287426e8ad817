import { useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createContact, getMaxDistance, isDrag, isTap } from '../rules/contacts.js';
import usePenStore from '../stores/penStore.js';

/**
 * Returns View props that detect taps, and the shared value `pointer`: the {x, y} of a dragging pen, hand or mouse in
 * window coordinates, or null. With `blocksPageTurn`, a dragging finger does not turn the page.
 */
const useTapAndDrag = ({ blocksPageTurn, onTap }) => {
  const pointer = useSharedValue(null);
  const contactsById = useRef(new Map());

  const handlePointerDown = (event) => {
    const { pointerId, pointerType } = event.nativeEvent;
    contactsById.current.set(pointerId, createContact(event.nativeEvent, performance.now()));
    if (blocksPageTurn && pointerType === 'touch') {
      event.stopPropagation();
    }
  };

  const handlePointerMove = ({ nativeEvent }) => {
    const { pointerId, clientX: x, clientY: y } = nativeEvent;
    const contact = contactsById.current.get(pointerId);
    if (!contact) {
      return;
    }
    contact.maxDistance = getMaxDistance(contact, nativeEvent);
    if (isDrag(contact, usePenStore.getState())) {
      pointer.set({ x, y });
    }
  };

  const releaseContact = ({ nativeEvent: { pointerId } }) => {
    contactsById.current.delete(pointerId);
    pointer.set(null);
  };

  const handlePointerUp = (event) => {
    const contact = contactsById.current.get(event.nativeEvent.pointerId);
    releaseContact(event);
    if (contact && isTap(contact, usePenStore.getState(), performance.now())) {
      onTap();
    }
  };

  return {
    pointer,
    pointerHandlers: {
      onPointerDown: handlePointerDown,
      onPointerMove: handlePointerMove,
      onPointerUp: handlePointerUp,
      onPointerCancel: releaseContact,
      onPointerLeave: releaseContact,
    },
  };
};

export default useTapAndDrag;
