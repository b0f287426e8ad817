import { useDerivedValue } from 'react-native-reanimated';
import {
  createShadow,
  getBurnProgress,
  getOriginalInkPose,
  getShadowPose,
  getSheetPose,
} from '../../../animation/effects/fire.js';
import { getPageRect } from '../../../animation/effects/placement.js';
import BurningSheet from '../../burn/BurningSheet.js';
import StrokeLayer from '../../ink/StrokeLayer.js';
import Gradient from '../../ui/Gradient.js';
import InkPath from '../shared/InkPath.js';
import PosedView from '../shared/PosedView.js';

const SHADOW_COLORS = ['#2b0a03fa', '#3d1004e6', '#6b2a08a3', '#9c5a1a47', '#b8823a12', '#b8823a00'];

const Fire = ({ strokes, layout, clock }) => {
  const { elapsedMs, exitProgress } = clock;
  const progress = useDerivedValue(() => getBurnProgress(elapsedMs.get(), exitProgress.get()));
  const page = { rect: getPageRect(layout) };
  return (
    <>
      <PosedView clock={clock} motion={page} getPose={getOriginalInkPose}>
        <StrokeLayer strokes={strokes} />
      </PosedView>
      <PosedView clock={clock} motion={createShadow(layout)} getPose={getShadowPose}>
        <Gradient colors={SHADOW_COLORS} />
      </PosedView>
      <PosedView clock={clock} motion={page} getPose={getSheetPose}>
        <BurningSheet width={layout.width} height={layout.height} progress={progress} seed={strokes.length}>
          <InkPath strokes={strokes} />
        </BurningSheet>
      </PosedView>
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
