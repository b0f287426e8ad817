import { useRef } from 'react';
import { getPointerRole } from '../rules/pointerRoles.js';
import { getAdapters } from '../services/adapters.js';
import usePenStore from '../stores/penStore.js';

const DEFAULT_PRESSURE = 0.5;

const readPressure = (pointerEvent) =>
  (pointerEvent.pointerType === 'pen' && getAdapters().pencil.getPressure(pointerEvent)) || DEFAULT_PRESSURE;

const readPoint = (pointerEvent, origin) => [
  Math.max(0, pointerEvent.clientX - origin.x),
  Math.max(0, pointerEvent.clientY - origin.y),
  readPressure(pointerEvent),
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
    // Android has no pointer capture, so a stroke that runs onto a control ends there.
    onPointerLeave: handlePointerUp,
    onPointerCancel: handlePointerCancel,
  };
};

export default useStrokeInput;
