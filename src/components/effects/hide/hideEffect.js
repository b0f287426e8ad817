import { useMemo } from 'react';
import {
  createHidePlan,
  getEscutcheonPose,
  getRipplePose,
  getSinkingInkPose,
  getVortexPose,
} from '../../../animation/effects/hide.js';
import escutcheonImage from '../../../assets/effects/hide/escutcheon.png';
import rippleImage from '../../../assets/effects/hide/ripple.png';
import vortexImage from '../../../assets/effects/hide/vortex.png';
import MovingInk from '../shared/MovingInk.js';
import Sprite from '../shared/Sprite.js';
import SpriteGroup from '../shared/SpriteGroup.js';

const Hide = ({ strokes, layout, clock }) => {
  const plan = useMemo(() => createHidePlan(strokes, layout), [strokes, layout]);
  return (
    <>
      <SpriteGroup images={[rippleImage]} clock={clock} motions={plan.ripples} getPose={getRipplePose} />
      <Sprite image={vortexImage} clock={clock} motion={plan.vortex} getPose={getVortexPose} />
      <Sprite image={escutcheonImage} clock={clock} motion={plan.escutcheon} getPose={getEscutcheonPose} />
      <MovingInk groups={plan.groups} clock={clock} getPose={getSinkingInkPose} />
    </>
  );
};

export default {
  Component: Hide,
  description: 'The ink whirls down through a keyhole, out of sight.',
  durationMs: Infinity,
  idleAfterMs: 9000,
  stillFrameMs: 9000,
  hint: 'Touch the page to bring it back',
};
