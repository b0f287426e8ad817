import { memo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import StillFrame from './StillFrame.js';

/** Renders an effect's component. It is memoised so that a reply arriving mid-effect does not re-render every view. */
const EffectStage = ({ effect: { Component, stillFrameMs, isInkConsumed }, clock, ...effectProps }) => {
  const isReducedMotion = useReducedMotion();
  if (!isReducedMotion) {
    return <Component {...effectProps} clock={clock} isReducedMotion={false} />;
  }
  return (
    <StillFrame clock={clock} frameMs={stillFrameMs} strokes={effectProps.strokes} isInkConsumed={isInkConsumed}>
      {(stillClock) => <Component {...effectProps} clock={stillClock} isReducedMotion />}
    </StillFrame>
  );
};

export default memo(EffectStage);
