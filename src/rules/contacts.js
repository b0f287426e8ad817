import { getDistance } from '../utils/math.js';
import { isPalmTouch } from './pointerRoles.js';

const MAX_TAP_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 500;
const MAX_PEN_PRESS_DISTANCE = 16;

/** A contact is one pointer from down to up. `maxDistance` is its farthest displacement from `x` and `y`. */
export const createContact = ({ pointerType, clientX: x, clientY: y }, startedAt) =>
  ({ pointerType, x, y, startedAt, maxDistance: 0 });

export const getMaxDistance = (contact, { clientX: x, clientY: y }) =>
  Math.max(contact.maxDistance, getDistance(contact, { x, y }));

export const isTap = (contact, penState, endedAt) =>
  contact.maxDistance <= MAX_TAP_DISTANCE
  && endedAt - contact.startedAt <= MAX_TAP_DURATION_MS
  && !isPalmTouch(contact, penState);

/** A touch does not drag while the pen is down, since it is then the writing hand. */
export const isDrag = (contact, penState) =>
  contact.maxDistance > MAX_TAP_DISTANCE && !(contact.pointerType === 'touch' && penState.isDown);

/** False for a palm, and for a pen that wrote on the control. */
export const isDeliberatePress = (contact, penState) =>
  (contact.pointerType === 'pen' ? contact.maxDistance <= MAX_PEN_PRESS_DISTANCE : !isPalmTouch(contact, penState));
