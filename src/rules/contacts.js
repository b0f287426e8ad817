import { isPalmTouch } from './pointerRoles.js';

// A contact is one pointer from down to up: { pointerType, startedAt, maxDistance }.
const MAX_TAP_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 500;

export const isTap = (contact, penState, endedAt) =>
  contact.maxDistance <= MAX_TAP_DISTANCE
  && endedAt - contact.startedAt <= MAX_TAP_DURATION_MS
  && !isPalmTouch(contact, penState);

/** A touch does not drag while the pen is down, since it is then the writing hand. */
export const isDrag = (contact, penState) =>
  contact.maxDistance > MAX_TAP_DISTANCE && !(contact.pointerType === 'touch' && penState.isDown);
