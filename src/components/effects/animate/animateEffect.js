import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getPageRect } from '../../../animation/effects/placement.js';
import { getFadePose } from '../../../animation/effects/poses.js';
import { createSparks, getHandwritingPose, getSparkPose } from '../../../animation/livingSketch/awakening.js';
import { getSparklePath } from '../../../animation/stars/skyPaths.js';
import { fitStrokes } from '../../../ink/strokeGeometry.js';
import theme from '../../../styles/theme.js';
import SketchRig from '../../livingSketch/SketchRig.js';
import PosedInk from '../shared/PosedInk.js';
import PosedView from '../shared/PosedView.js';

const createPlan = (cast, strokes, layout) => {
  const [pageSketch, handwriting] = partition(strokes, ({ isSketch }) => isSketch);
  const isSketchOnPage = pageSketch.length > 0;
  const sketch = isSketchOnPage ? pageSketch : fitStrokes(cast.sketchStrokes, layout);
  const sparks = createSparks(sketch, layout);
  return { sketch, handwriting, isSketchOnPage, sparks, page: { rect: getPageRect(layout) } };
};

const Animate = ({ cast, strokes, layout, clock }) => {
  const plan = useMemo(() => createPlan(cast, strokes, layout), [cast, strokes, layout]);
  const rig = <SketchRig strokes={plan.sketch} elapsedMs={clock.elapsedMs} intensity={clock.intensity} />;
  return (
    <>
      <PosedInk strokes={plan.handwriting} clock={clock} getPose={getHandwritingPose} />
      {plan.isSketchOnPage ? rig : <PosedView clock={clock} motion={plan.page} getPose={getFadePose}>{rig}</PosedView>}
      {plan.sparks.map((spark, index) => (
        <PosedView key={index} clock={clock} motion={spark} getPose={getSparkPose}>
          <Svg width={spark.rect.width} height={spark.rect.height} viewBox="-10 -10 20 20">
            <Path d={getSparklePath(0, 0, 10)} fill={theme.colors.nibGlow} />
            <Path d={getSparklePath(0, 0, 4)} fill={theme.colors.paperLight} />
          </Svg>
        </PosedView>
      ))}
    </>
  );
};

export default {
  Component: Animate,
  description: 'Your sketch comes alive.',
  durationMs: Infinity,
  stillFrameMs: 1300,
  hint: 'Touch the page to let it rest',
};
