import { useDerivedValue } from 'react-native-reanimated';
import { createShadow, getBurnProgress, getShadowPose } from '../../../animation/effects/fire.js';
import StrokeLayer from '../../ink/StrokeLayer.js';
import Gradient from '../../ui/Gradient.js';
import PosedView from '../shared/PosedView.js';
import BurningSheet from './BurningSheet.js';

const SHADOW_COLORS = ['#2b0a03fa', '#3d1004e6', '#6b2a08a3', '#9c5a1a47', '#b8823a12', '#b8823a00'];

const Fire = ({ strokes, layout, clock }) => {
  const { elapsedMs, exitProgress } = clock;
  const progress = useDerivedValue(() => getBurnProgress(elapsedMs.get(), exitProgress.get()));
  return (
    <>
      <PosedView clock={clock} motion={createShadow(layout)} getPose={getShadowPose}>
        <Gradient colors={SHADOW_COLORS} />
      </PosedView>
      <BurningSheet width={layout.width} height={layout.height} progress={progress} seed={strokes.length}>
        <StrokeLayer strokes={strokes} />
      </BurningSheet>
    </>
  );
};

export default {
  Component: Fire,
  description: 'Flame consumes the page and leaves a fresh one. What you wrote is kept.',
  durationMs: 6800,
  stillFrameMs: 2700,
  isInkConsumed: true,
};
