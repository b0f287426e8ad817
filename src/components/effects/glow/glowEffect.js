import { useMemo } from 'react';
import { createGlowPlan, getLitInkPose, getMotePose, getRaysPose } from '../../../animation/effects/glow.js';
import moteImage from '../../../assets/effects/glow/mote.png';
import raysImage from '../../../assets/effects/glow/rays.png';
import theme from '../../../styles/theme.js';
import StrokeLayer from '../../ink/StrokeLayer.js';
import BlurredPath from '../shared/BlurredPath.js';
import CroppedSvg from '../../ink/CroppedSvg.js';
import InkPath from '../shared/InkPath.js';
import PageTint from '../shared/PageTint.js';
import PosedView from '../shared/PosedView.js';
import Sprite from '../shared/Sprite.js';
import SpriteGroup from '../shared/SpriteGroup.js';

const DARKNESS_COLOR = '#171926';
const LIT_INK_COLOR = '#fffbe8';
const HALO_LAYERS = [[44, 0.035], [30, 0.05], [20, 0.08], [13, 0.13], [8, 0.26], [4.6, 0.75]];

const Glow = ({ strokes, layout, clock }) => {
  const plan = useMemo(() => createGlowPlan(strokes, layout), [strokes, layout]);
  return (
    <>
      <StrokeLayer strokes={strokes} />
      <PageTint color={DARKNESS_COLOR} layout={layout} clock={clock} />
      <Sprite image={raysImage} clock={clock} motion={plan.rays} getPose={getRaysPose} />
      {plan.groups.map((group, index) => (
        <PosedView key={index} clock={clock} motion={group.motion} getPose={getLitInkPose}>
          <CroppedSvg rect={group.motion.rect}>
            <BlurredPath path={group.haloPath} paint={theme.colors.nibGlow} layers={HALO_LAYERS} />
            <InkPath strokes={group.strokes} color={LIT_INK_COLOR} />
          </CroppedSvg>
        </PosedView>
      ))}
      <SpriteGroup images={[moteImage]} clock={clock} motions={plan.motes} getPose={getMotePose} />
    </>
  );
};

export default {
  Component: Glow,
  description: 'The room dims, and your ink gives off light.',
  durationMs: 7500,
  stillFrameMs: 4400,
};
