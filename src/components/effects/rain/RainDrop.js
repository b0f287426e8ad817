import { useId } from 'react';
import { Circle, Defs, Image, RadialGradient, Stop } from 'react-native-svg';
import { getRectCentre } from '../../../animation/effects/placement.js';
import { getBeadPose, getSplashPose, getStainPose, getTrailPose } from '../../../animation/effects/rain.js';
import beadImage from '../../../assets/effects/rain/bead.png';
import inkTrailImage from '../../../assets/effects/rain/inkTrail.png';
import splashImage from '../../../assets/effects/rain/splash.png';
import stainImage from '../../../assets/effects/rain/stain.png';
import waterTrailImage from '../../../assets/effects/rain/waterTrail.png';
import theme from '../../../styles/theme.js';
import BlurredPath from '../shared/BlurredPath.js';
import CroppedSvg from '../../ink/CroppedSvg.js';
import PosedView from '../shared/PosedView.js';
import Sprite from '../shared/Sprite.js';

const WET_INK_COLOR = '#2f459c';
const BLEED_LAYERS = [[22, 0.09], [15, 0.12], [9, 0.17], [4.5, 0.26]];

const FadingGradient = ({ id, circle, color }) => (
  <RadialGradient id={id} {...circle} gradientUnits="userSpaceOnUse">
    <Stop offset={0.55} stopColor={color} />
    <Stop offset={1} stopColor={color} stopOpacity={0} />
  </RadialGradient>
);

/** SVG elements that cover the sharp ink inside `rect` and draw `path` blurred in its place. */
const InkBleed = ({ rect, path }) => {
  const paperId = useId();
  const inkId = useId();
  const { x, y } = getRectCentre(rect);
  const circle = { cx: x, cy: y, r: 0.46 * rect.width };
  return (
    <>
      <Defs>
        <FadingGradient id={paperId} circle={circle} color={theme.colors.paper} />
        <FadingGradient id={inkId} circle={circle} color={WET_INK_COLOR} />
      </Defs>
      <Circle {...circle} fill={`url(#${paperId})`} opacity={0.75} />
      <BlurredPath path={path} paint={`url(#${inkId})`} layers={BLEED_LAYERS} />
    </>
  );
};

/** One drop: it splashes, stains the paper, and runs down as a bead that leaves a trail. */
const RainDrop = ({ drop: { bleedPath, stain, trail, bead, splash }, clock }) => {
  const isOnInk = bleedPath !== '';
  const { left, top, width, height } = stain.rect;
  return (
    <>
      <PosedView clock={clock} motion={stain} getPose={getStainPose}>
        <CroppedSvg rect={stain.rect}>
          {isOnInk && <InkBleed rect={stain.rect} path={bleedPath} />}
          <Image href={stainImage} x={left} y={top} width={width} height={height} />
        </CroppedSvg>
      </PosedView>
      <Sprite image={isOnInk ? inkTrailImage : waterTrailImage} clock={clock} motion={trail} getPose={getTrailPose} />
      <Sprite image={beadImage} clock={clock} motion={bead} getPose={getBeadPose} />
      <Sprite image={splashImage} clock={clock} motion={splash} getPose={getSplashPose} />
    </>
  );
};

export default RainDrop;
