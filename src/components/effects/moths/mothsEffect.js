import { useId, useMemo } from 'react';
import { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { getBackdropPose } from '../../../animation/effects/backdrop.js';
import { createMothsPlan, getLanternPose, getWordPose } from '../../../animation/effects/moths.js';
import emperorImage from '../../../assets/effects/moths/emperor.png';
import ermineImage from '../../../assets/effects/moths/ermine.png';
import lanternImage from '../../../assets/effects/moths/lantern.png';
import lunaImage from '../../../assets/effects/moths/luna.png';
import StrokeLayer from '../../ink/StrokeLayer.js';
import CroppedSvg from '../../ink/CroppedSvg.js';
import BaseColor from '../shared/BaseColor.js';
import MovingInk from '../shared/MovingInk.js';
import PosedView from '../shared/PosedView.js';
import Sprite from '../shared/Sprite.js';
import Moth from './Moth.js';

const WINGS_IMAGES = [lunaImage, ermineImage, emperorImage, ermineImage];
const LAMPLIGHT_STOPS = [
  { offset: 0, stopColor: '#ffb347', stopOpacity: 0.5 },
  { offset: 0.16, stopColor: '#8f4f18', stopOpacity: 0.56 },
  { offset: 0.42, stopColor: '#2c1a1c', stopOpacity: 0.7 },
  { offset: 1, stopColor: '#060d20', stopOpacity: 0.92 },
];

const Lamplight = ({ rect, light }) => {
  const gradientId = useId();
  const radius = 0.72 * Math.max(rect.width, rect.height);
  return (
    <CroppedSvg rect={rect}>
      <Defs>
        <RadialGradient id={gradientId} cx={light.x} cy={light.y} r={radius} gradientUnits="userSpaceOnUse">
          {LAMPLIGHT_STOPS.map((stop) => <Stop key={stop.offset} {...stop} />)}
        </RadialGradient>
      </Defs>
      <Rect width={rect.width} height={rect.height} fill={`url(#${gradientId})`} />
    </CroppedSvg>
  );
};

const Moths = ({ strokes, layout, clock }) => {
  const plan = useMemo(() => createMothsPlan(strokes, layout), [strokes, layout]);
  return (
    <>
      <BaseColor layout={layout} clock={clock} />
      <StrokeLayer strokes={plan.staticStrokes} />
      <MovingInk groups={plan.words} clock={clock} getPose={getWordPose} />
      <PosedView clock={clock} motion={plan.page} getPose={getBackdropPose}>
        <Lamplight rect={plan.page.rect} light={plan.light} />
      </PosedView>
      <Sprite image={lanternImage} clock={clock} motion={plan.lantern} getPose={getLanternPose} />
      {plan.moths.map((moth, index) => (
        <Moth key={index} moth={moth} wingsImage={WINGS_IMAGES[index % WINGS_IMAGES.length]} clock={clock} />
      ))}
    </>
  );
};

export default {
  Component: Moths,
  description: 'Your words fold into moths and fly to a lantern.',
  durationMs: 9000,
  stillFrameMs: 4800,
};
