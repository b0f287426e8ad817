import { useRef } from 'react';
import { getPointerRole } from '../rules/pointerRoles.js';
import usePenStore from '../stores/penStore.js';
import { clamp } from '../utils/math.js';

const DEFAULT_PRESSURE = 0.5;

const readPoint = ({ clientX, clientY, pressure, pointerType }, origin) => [
  Math.max(0, clientX - origin.x),
  Math.max(0, clientY - origin.y),
  pointerType === 'pen' && pressure > 0 ? clamp(pressure, 0, 1) : DEFAULT_PRESSURE,
];

/**
 * Returns View props that turn one pointer at a time into a list of [x, y, pressure].
 * Pointer events are used because gesture-handler reports one pointer type for all the touches of a gesture.
 */
const useStrokeInput = ({ isAtPageEdge, onStart, onChange, onEnd, onCancel }) => {
  const activeStroke = useRef(null);

  const takeActiveStroke = ({ pointerId }) => {
    const stroke = activeStroke.current;
    if (stroke?.pointerId !== pointerId) {
      return null;
    }
    activeStroke.current = null;
    return stroke;
  };

  const handlePointerDown = ({ nativeEvent, currentTarget }) => {
    const { pointerId, pointerType, clientX, clientY, offsetX, offsetY } = nativeEvent;
    const pointer = { pointerType, startedAt: performance.now(), isAtPageEdge: isAtPageEdge?.(offsetX) };
    // A pen replaces a stroke in progress, which can only be a palm that landed first.
    if (getPointerRole(pointer, usePenStore.getState()) !== 'draw' || (activeStroke.current && pointerType !== 'pen')) {
      return;
    }
    const origin = { x: clientX - offsetX, y: clientY - offsetY };
    activeStroke.current = { pointerId, pointerType, origin, points: [readPoint(nativeEvent, origin)] };
    onStart?.();
    onChange(activeStroke.current.points);
    currentTarget.setPointerCapture(pointerId);
  };

  const handlePointerMove = ({ nativeEvent }) => {
    const stroke = activeStroke.current;
    if (stroke?.pointerId === nativeEvent.pointerId) {
      stroke.points.push(readPoint(nativeEvent, stroke.origin));
      onChange(stroke.points);
    }
  };

  const handlePointerUp = ({ nativeEvent }) => {
    const stroke = takeActiveStroke(nativeEvent);
    if (stroke) {
      onEnd(stroke.points);
    }
  };

  // The system cancels a touch that it identifies as a palm. An interrupted pen stroke is real ink and is kept.
  const handlePointerCancel = ({ nativeEvent }) => {
    const stroke = takeActiveStroke(nativeEvent);
    if (stroke?.pointerType === 'pen') {
      onEnd(stroke.points);
    } else if (stroke) {
      onCancel();
    }
  };

  return {
    onPointerDown: handlePointerDown,
    onPointerMove: handlePointerMove,
    onPointerUp: handlePointerUp,
    onPointerCancel: handlePointerCancel,
  };
};

export default useStrokeInput;
