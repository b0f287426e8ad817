import { useState } from 'react';
import { GestureStateManager, usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { scheduleOnRN } from 'react-native-worklets';
import { getFold, getTurnProgress, shouldCompleteTurn } from '../../rules/pageTurn.js';
import { getPointerRole, isInPageTurnZone } from '../../rules/pointerRoles.js';
import { playSound } from '../../services/sounds.js';
import usePenStore from '../../stores/penStore.js';
import useSheetStore from '../../stores/sheetStore.js';

const ACTIVATION_DISTANCE = 14;
const SPRING = { stiffness: 90, damping: 16, mass: 1, overshootClamping: true };

/** Tracks a swipe. `turn` is {step, targetSheet} while one is in progress; `targetSheet` is null at the book's ends. */
const usePageTurn = ({ width, height }) => {
  const [turn, setTurn] = useState(null);
  const [turnCount, setTurnCount] = useState(0);
  const swipeStart = useSharedValue(null);
  const step = useSharedValue(1);
  const progress = useSharedValue(0);
  const grabY = useSharedValue(0);
  const hasTarget = useSharedValue(false);
  const fold = useDerivedValue(() =>
    getFold({ progress: progress.get(), step: step.get(), grabY: grabY.get(), width, height }));

  const handlePointerDown = ({ nativeEvent: { pointerType, clientX, clientY } }) => {
    const isAtPageEdge = isInPageTurnZone(clientX, width, useSheetStore.getState().sheet.kind);
    const role = getPointerRole({ pointerType, startedAt: performance.now(), isAtPageEdge }, usePenStore.getState());
    swipeStart.set(role === 'turnPage' && !turn ? { x: clientX, y: clientY } : null);
  };

  const beginTurn = (turnStep) => {
    const targetSheet = useSheetStore.getState().findAdjacentSheet(turnStep);
    hasTarget.set(targetSheet !== null);
    setTurn({ step: turnStep, targetSheet });
  };

  const endTurn = (turnStep, isCompleted) => {
    const targetSheet = useSheetStore.getState().findAdjacentSheet(turnStep);
    if (isCompleted && targetSheet) {
      useSheetStore.getState().showSheet(targetSheet);
      setTurnCount((count) => count + 1);
    } else if (!targetSheet && turnStep > 0) {
      Toast.show({ type: 'info', text1: 'Seal this page to begin a fresh one' });
    }
    setTurn(null);
  };

  // Activation is manual because an active gesture cancels the pointer events that a pen stroke depends on.
  const gesture = usePanGesture({
    manualActivation: true,
    onTouchesMove: ({ handlerTag, changedTouches }) => {
      'worklet';
      const start = swipeStart.get();
      const distanceX = start ? Math.abs(changedTouches[0].absoluteX - start.x) : 0;
      if (distanceX > ACTIVATION_DISTANCE && distanceX > Math.abs(changedTouches[0].absoluteY - start.y)) {
        GestureStateManager.activate(handlerTag);
      }
    },
    onActivate: ({ absoluteX }) => {
      'worklet';
      step.set(absoluteX < swipeStart.get().x ? 1 : -1);
      progress.set(0);
      scheduleOnRN(beginTurn, step.get());
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      const start = swipeStart.get();
      grabY.set(absoluteY);
      progress.set(start ? getTurnProgress((start.x - absoluteX) * step.get(), width) : 0);
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      const turnStep = step.get();
      const isCompleted = !canceled && hasTarget.get() && shouldCompleteTurn(progress.get(), -velocityX * turnStep);
      if (isCompleted) {
        scheduleOnRN(playSound, 'page_turn');
      }
      progress.set(withSpring(isCompleted ? 1 : 0, SPRING, () => scheduleOnRN(endTurn, turnStep, isCompleted)));
    },
    onFinalize: () => {
      'worklet';
      swipeStart.set(null);
    },
  });

  return { gesture, handlePointerDown, fold, turn, turnCount };
};

export default usePageTurn;
