import { useMemo } from 'react';
import {
  createGalePlan,
  getBlownInkPose,
  getGustPose,
  getInkCopyPose,
  getLeafPose,
} from '../../../animation/effects/gale.js';
import birchImage from '../../../assets/effects/gale/birch.png';
import gust0 from '../../../assets/effects/gale/gust0.png';
import gust1 from '../../../assets/effects/gale/gust1.png';
import mapleImage from '../../../assets/effects/gale/maple.png';
import oakImage from '../../../assets/effects/gale/oak.png';
import paperWaveImage from '../../../assets/effects/gale/paperWave.png';
import MovingInk from '../shared/MovingInk.js';
import Sprite from '../shared/Sprite.js';
import SpriteGroup from '../shared/SpriteGroup.js';

const LEAF_IMAGES = [mapleImage, oakImage, birchImage];

const Gale = ({ strokes, layout, clock }) => {
  const plan = useMemo(() => createGalePlan(strokes, layout), [strokes, layout]);
  return (
    <>
      <Sprite image={paperWaveImage} clock={clock} motion={plan.paperWave} getPose={getGustPose} />
      <SpriteGroup images={[gust0, gust1]} clock={clock} motions={plan.gusts} getPose={getGustPose} />
      <MovingInk groups={plan.copies} clock={clock} getPose={getInkCopyPose} />
      <MovingInk groups={plan.groups} clock={clock} getPose={getBlownInkPose} />
      <SpriteGroup images={LEAF_IMAGES} clock={clock} motions={plan.leaves} getPose={getLeafPose} />
    </>
  );
};

export default {
  Component: Gale,
  description: 'Wind scatters your letters, and they settle back.',
  durationMs: 7800,
  stillFrameMs: 3300,
};
