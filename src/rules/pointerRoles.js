const PEN_MODE_TIMEOUT_MS = 10 * 60 * 1000;
const PEN_LIFT_GRACE_MS = 250;
const PEN_HOVER_TIMEOUT_MS = 1200;
// Wider than Android's Back gesture zone.
const PAGE_EDGE_WIDTH = 48;

/** `lastSeenAt` is the time of the last pen event; touches before `nearUntil` are treated as a palm. */
export const INITIAL_PEN_STATE = { isDown: false, lastSeenAt: -Infinity, nearUntil: -Infinity };

/** @param {'down' | 'move' | 'up' | 'leave'} eventType */
export const reducePenState = (penState, eventType, time) => {
  const isDown = eventType === 'down' || (eventType === 'move' && penState.isDown);
  const timeout = eventType === 'move' ? PEN_HOVER_TIMEOUT_MS : PEN_LIFT_GRACE_MS;
  return { isDown, lastSeenAt: time, nearUntil: isDown ? Infinity : time + timeout };
};

/** True when the pen has been writing or hovering at any moment since the touch began. */
export const isPalmTouch = ({ pointerType, startedAt }, penState) =>
  pointerType === 'touch' && startedAt < penState.nearUntil;

/** @returns {'draw' | 'turnPage' | 'ignore'} */
export const getPointerRole = ({ pointerType, startedAt, isAtPageEdge }, penState) => {
  if (pointerType === 'pen') {
    return 'draw';
  }
  if (isPalmTouch({ pointerType, startedAt }, penState)) {
    return 'ignore';
  }
  const isPenInUse = startedAt - penState.lastSeenAt < PEN_MODE_TIMEOUT_MS;
  return isAtPageEdge || (isPenInUse && pointerType === 'touch') ? 'turnPage' : 'draw';
};

/** An earlier page is read-only, so a swipe anywhere on it turns it. */
export const isInPageTurnZone = (x, pageWidth, sheetKind) =>
  sheetKind === 'review' || x < PAGE_EDGE_WIDTH || x > pageWidth - PAGE_EDGE_WIDTH;
