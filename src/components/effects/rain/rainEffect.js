import { useMemo } from 'react';
import { createRainPlan, getSpatterPose, getStreakPose } from '../../../animation/effects/rain.js';
import spatter0 from '../../../assets/effects/rain/spatter0.png';
import spatter1 from '../../../assets/effects/rain/spatter1.png';
import streaksImage from '../../../assets/effects/rain/streaks.png';
import StrokeLayer from '../../ink/StrokeLayer.js';
import PageTint from '../shared/PageTint.js';
import SpriteGroup from '../shared/SpriteGroup.js';
import RainDrop from './RainDrop.js';

const OVERCAST_COLOR = '#2c466e3d';

const Rain = ({ strokes, layout, clock }) => {
  const plan = useMemo(() => createRainPlan(strokes, layout), [strokes, layout]);
  return (
    <>
      <StrokeLayer strokes={strokes} />
      <SpriteGroup images={[spatter0, spatter1]} clock={clock} motions={plan.spatters} getPose={getSpatterPose} />
      {plan.drops.map((drop, index) => <RainDrop key={index} drop={drop} clock={clock} />)}
      <PageTint color={OVERCAST_COLOR} layout={layout} clock={clock} />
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
