import { useMemo } from 'react';
import { getInkRect } from '../../../animation/effects/inkGroups.js';
import { getCentredRect, getPageRect, getRectCentre } from '../../../animation/effects/placement.js';
import { createSkyPlan } from '../../../animation/stars/skyPlan.js';
import {
  getBlotPose,
  getDarknessPose,
  getMeteorPose,
  getSkyPose,
  getTwinklePose,
} from '../../../animation/stars/starsPoses.js';
import blotImage from '../../../assets/effects/stars/blot.png';
import meteorImage from '../../../assets/effects/stars/meteor.png';
import starImage from '../../../assets/effects/stars/star.png';
import StrokeLayer from '../../ink/StrokeLayer.js';
import PageTint from '../shared/PageTint.js';
import PosedView from '../shared/PosedView.js';
import Sprite from '../shared/Sprite.js';
import SpriteGroup from '../shared/SpriteGroup.js';
import Constellation from './Constellation.js';
import NightSky from './NightSky.js';

// The colour of blot.png's opaque centre, and its fraction of the image's width.
const BLOT_COLOR = '#09102e';
const BLOT_OPAQUE_FRACTION = 0.75;

/** Returns a square, centred on the ink, in which the blot covers the page. */
const getBlotRect = (strokes, layout) => {
  const { x, y } = getRectCentre(strokes.length > 0 ? getInkRect(strokes) : getPageRect(layout));
  const radius = Math.hypot(Math.max(x, layout.width - x), Math.max(y, layout.height - y));
  return getCentredRect({ x, y }, Math.round(2 * radius / BLOT_OPAQUE_FRACTION));
};

const Stars = ({ strokes, layout, clock }) => {
  const plan = useMemo(() => createSkyPlan(layout), [layout]);
  return (
    <>
      <StrokeLayer strokes={strokes} />
      <Sprite image={blotImage} clock={clock} motion={{ rect: getBlotRect(strokes, layout) }} getPose={getBlotPose} />
      <PageTint color={BLOT_COLOR} layout={layout} clock={clock} getPose={getDarknessPose} />
      <PosedView clock={clock} motion={{ rect: getPageRect(layout) }} getPose={getSkyPose}>
        <NightSky plan={plan} layout={layout} />
      </PosedView>
      <SpriteGroup images={[starImage]} clock={clock} motions={plan.twinklingStars} getPose={getTwinklePose} />
      <SpriteGroup images={[meteorImage]} clock={clock} motions={plan.meteors} getPose={getMeteorPose} />
      {strokes.length > 0 && <Constellation strokes={strokes} layout={layout} clock={clock} />}
    </>
  );
};

export default {
  Component: Stars,
  description: 'A night sky opens, and your writing becomes a constellation.',
  durationMs: 10_000,
  stillFrameMs: 6750,
};
