import { useMemo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createMistPlan, getFogBankPose, getInkVisibility, getWispPose } from '../../../animation/effects/mist.js';
import { getTrailCoverage } from '../../../animation/effects/wipeTrail.js';
import clearingImage from '../../../assets/effects/mist/clearing.png';
import fogBank0 from '../../../assets/effects/mist/fogBank0.png';
import fogBank1 from '../../../assets/effects/mist/fogBank1.png';
import landscapeImage from '../../../assets/effects/mist/landscape.png';
import wispImage from '../../../assets/effects/mist/wisp.png';
import { COMPOSITED_LAYER } from '../../../styles/compositedLayer.js';
import CroppedSvg from '../../ink/CroppedSvg.js';
import Backdrop from '../shared/Backdrop.js';
import InkPath from '../shared/InkPath.js';
import SpriteGroup from '../shared/SpriteGroup.js';
import useWipeTrail from '../shared/useWipeTrail.js';
import WipeMarks from '../shared/WipeMarks.js';

const CLEARING_SIZE = 270;
const CLEARING_SPACING = 60;
const INK_REVEAL_RADIUS = 150;

/** Ink is drawn above the fog and fades by itself, so that a wipe can restore it without a mask. */
const FoggedInk = ({ group: { strokes, rect, centre }, trail, clock: { elapsedMs, intensity } }) => {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(
      getInkVisibility(centre, elapsedMs.get(), intensity.get()),
      getTrailCoverage(trail.get(), centre, INK_REVEAL_RADIUS, elapsedMs.get()),
    ),
  }));
  return (
    <Animated.View style={[COMPOSITED_LAYER, rect, fadeStyle]} aria-hidden>
      <CroppedSvg rect={rect}><InkPath strokes={strokes} /></CroppedSvg>
    </Animated.View>
  );
};

const Mist = ({ strokes, layout, clock, pointer }) => {
  const plan = useMemo(() => createMistPlan(strokes, layout), [strokes, layout]);
  const trail = useWipeTrail(pointer, clock, CLEARING_SPACING);
  return (
    <>
      <Backdrop image={landscapeImage} rect={plan.landscapeRect} layout={layout} clock={clock} />
      <SpriteGroup images={[fogBank0, fogBank1]} clock={clock} motions={plan.fogBanks} getPose={getFogBankPose} />
      <SpriteGroup images={[wispImage]} clock={clock} motions={plan.wisps} getPose={getWispPose} />
      <WipeMarks image={clearingImage} size={CLEARING_SIZE} trail={trail} clock={clock} />
      {plan.groups.map((group, index) => <FoggedInk key={index} group={group} trail={trail} clock={clock} />)}
    </>
  );
};

export default {
  Component: Mist,
  description: 'Fog drifts over the page and swallows your words.',
  durationMs: 9000,
  stillFrameMs: 4200,
  hint: 'Wipe the fog away with your hand',
  usesPointer: true,
};
