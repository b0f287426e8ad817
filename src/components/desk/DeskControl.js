import { useRef } from 'react';
import { isPalmTouch } from '../../rules/pointerRoles.js';
import usePenStore from '../../stores/penStore.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';

/** A control on the writing surface. It ignores a touch made while the pen is writing or hovering. */
const DeskControl = ({ as: Control = FeedbackPressable, onPress, ...controlProps }) => {
  const lastPointer = useRef(null);

  const handlePointerDown = ({ nativeEvent }) => {
    lastPointer.current = { pointerType: nativeEvent.pointerType, startedAt: performance.now() };
  };

  // A press from a keyboard or screen reader has no pointer.
  const handlePress = () => {
    const pointer = lastPointer.current;
    lastPointer.current = null;
    if (!pointer || !isPalmTouch(pointer, usePenStore.getState())) {
      onPress();
    }
  };

  return <Control {...controlProps} onPointerDown={handlePointerDown} onPress={handlePress} />;
};

export default DeskControl;
