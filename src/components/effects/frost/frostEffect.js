import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import { createFrostPlan, getCrystalPose, getFernPose, getInkFrostPose } from '../../../animation/effects/frost.js';
import crystalImage from '../../../assets/effects/frost/crystal.png';
import fern0 from '../../../assets/effects/frost/fern0.png';
import fern1 from '../../../assets/effects/frost/fern1.png';
import fern2 from '../../../assets/effects/frost/fern2.png';
import rimeImage from '../../../assets/effects/frost/rime.png';
import thawImage from '../../../assets/effects/frost/thaw.png';
import StrokeLayer from '../../ink/StrokeLayer.js';
import RotatedImage from '../../ui/RotatedImage.js';
import Backdrop from '../shared/Backdrop.js';
import BlurredPath from '../shared/BlurredPath.js';
import CroppedSvg from '../../ink/CroppedSvg.js';
import PosedView from '../shared/PosedView.js';
import SpriteGroup from '../shared/SpriteGroup.js';
import useWipeTrail from '../shared/useWipeTrail.js';
import WipeMarks from '../shared/WipeMarks.js';

const FERN_IMAGES = [fern0, fern1, fern2];
const ICE_COLOR = '#ffffff';
const GLAZE_LAYERS = [[12, 0.22], [6, 0.8]];
const THAW_SIZE = 140;
const THAW_SPACING = 38;

const Frost = ({ strokes, layout, clock, pointer }) => {
  const plan = useMemo(() => createFrostPlan(strokes, layout), [strokes, layout]);
  const trail = useWipeTrail(pointer, clock, THAW_SPACING);
  return (
    <>
      <Backdrop image={rimeImage} rect={plan.pageRect} layout={layout} clock={clock} />
      {plan.ferns.map((fern, index) => (
        <PosedView key={index} clock={clock} motion={fern} getPose={getFernPose}>
          <RotatedImage image={FERN_IMAGES[index % FERN_IMAGES.length]} angle={fern.heading} pivot={fern.pivot} />
        </PosedView>
      ))}
      <PosedView clock={clock} motion={plan.inkArea} getPose={getInkFrostPose}>
        <CroppedSvg rect={plan.inkArea.rect}>
          <BlurredPath path={plan.glazePath} paint={ICE_COLOR} layers={GLAZE_LAYERS} />
          <Path d={plan.needlePath} fill="none" stroke={ICE_COLOR} strokeWidth={0.9} />
        </CroppedSvg>
      </PosedView>
      <SpriteGroup images={[crystalImage]} clock={clock} motions={plan.crystals} getPose={getCrystalPose} />
      <WipeMarks image={thawImage} size={THAW_SIZE} trail={trail} clock={clock} />
      <StrokeLayer strokes={strokes} />
    </>
  );
};

export default {
  Component: Frost,
  description: 'Ferns of ice creep in from the edges of the page.',
  durationMs: 9000,
  stillFrameMs: 7700,
  hint: 'The ice melts under your pen',
  usesPointer: true,
};
