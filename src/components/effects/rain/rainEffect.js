import { useMemo } from 'react';
import { getFadePose } from '../../../animation/effects/poses.js';
import { createRainPlan, getSpatterPose, getStreakPose } from '../../../animation/effects/rain.js';
import spatter0 from '../../../assets/effects/rain/spatter0.png';
import spatter1 from '../../../assets/effects/rain/spatter1.png';
import streaksImage from '../../../assets/effects/rain/streaks.png';
import StrokeLayer from '../../ink/StrokeLayer.js';
import Gradient from '../../ui/Gradient.js';
import PosedView from '../shared/PosedView.js';
import SpriteGroup from '../shared/SpriteGroup.js';
import RainDrop from './RainDrop.js';

const OVERCAST_COLORS = ['#1d3a6894', '#2c528a5e', '#3a649c2b', '#3a649c00'];

const Rain = ({ strokes, layout, clock }) => {
  const plan = useMemo(() => createRainPlan(strokes, layout), [strokes, layout]);
  return (
    <>
      <StrokeLayer strokes={strokes} />
      <SpriteGroup images={[spatter0, spatter1]} clock={clock} motions={plan.spatters} getPose={getSpatterPose} />
      {plan.drops.map((drop, index) => <RainDrop key={index} drop={drop} clock={clock} />)}
      <PosedView clock={clock} motion={plan.overcast} getPose={getFadePose}>
        <Gradient colors={OVERCAST_COLORS} />
      </PosedView>
      <SpriteGroup images={[streaksImage]} clock={clock} motions={plan.streakGroups} getPose={getStreakPose} />
    </>
  );
};

export default {
  Component: Rain,
  description: 'Rain strikes the page, and the ink bleeds and runs.',
  durationMs: 8500,
  stillFrameMs: 5800,
};
