import { create } from 'zustand';
import { INITIAL_PEN_STATE, reducePenState } from '../rules/pointerRoles.js';

/** The stylus state used for palm rejection. It changes at every pen event, so read it with getState(). */
const usePenStore = create(() => INITIAL_PEN_STATE);

export const recordPointerEvent = (eventType, { pointerType }) => {
  if (pointerType === 'pen') {
    usePenStore.setState((penState) => reducePenState(penState, eventType, performance.now()));
  }
};

export default usePenStore;
