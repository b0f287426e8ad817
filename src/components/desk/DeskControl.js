import { useRef } from 'react';
import { isDeliberatePress } from '../../rules/pointerRoles.js';
import usePenStore from '../../stores/penStore.js';
import { getDistance } from '../../utils/math.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';

/** A control on the writing surface. It ignores pen strokes, and touches made while the pen writes or hovers. */
const DeskControl = ({ as: Control = FeedbackPressable, onPress, ...controlProps }) => {
  const lastPointer = useRef(null);

  const handlePointerDown = ({ nativeEvent: { pointerType, clientX: x, clientY: y } }) => {
    lastPointer.current = { pointerType, x, y, startedAt: performance.now(), maxDistance: 0 };
  };

  const handlePointerMove = ({ nativeEvent: { pointerType, clientX: x, clientY: y } }) => {
    const pointer = lastPointer.current;
    if (pointer?.pointerType === pointerType) {
      pointer.maxDistance = Math.max(pointer.maxDistance, getDistance(pointer, { x, y }));
    }
  };

  // A press from a keyboard or screen reader has no pointer.
  const handlePress = () => {
    const pointer = lastPointer.current;
    lastPointer.current = null;
    if (!pointer || isDeliberatePress(pointer, usePenStore.getState())) {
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
