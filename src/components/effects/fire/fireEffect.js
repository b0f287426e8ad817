import { useDerivedValue } from 'react-native-reanimated';
import { getBurnProgress, getOriginalInkPose, getShadowPose, getSheetPose } from '../../../animation/effects/fire.js';
import { getPageRect } from '../../../animation/effects/placement.js';
import BurningSheet from '../../burn/BurningSheet.js';
import StrokeLayer from '../../ink/StrokeLayer.js';
import InkPath from '../shared/InkPath.js';
import PageTint from '../shared/PageTint.js';
import PosedView from '../shared/PosedView.js';

const SHADOW_COLOR = '#260c05';

const Fire = ({ strokes, layout, clock }) => {
  const { elapsedMs, exitProgress } = clock;
  const progress = useDerivedValue(() => getBurnProgress(elapsedMs.get(), exitProgress.get()));
  const page = { rect: getPageRect(layout) };
  return (
    <>
      <PosedView clock={clock} motion={page} getPose={getOriginalInkPose}>
        <StrokeLayer strokes={strokes} />
      </PosedView>
      <PageTint color={SHADOW_COLOR} layout={layout} clock={clock} getPose={getShadowPose} />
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
