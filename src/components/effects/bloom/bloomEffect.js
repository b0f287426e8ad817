import { useMemo } from 'react';
import { createBloomPlan, getFlowerPose, getPetalPose, getPlantPose } from '../../../animation/effects/bloom.js';
import anemoneImage from '../../../assets/effects/bloom/anemone.png';
import daisyImage from '../../../assets/effects/bloom/daisy.png';
import marigoldImage from '../../../assets/effects/bloom/marigold.png';
import peonyImage from '../../../assets/effects/bloom/peony.png';
import petalImage from '../../../assets/effects/bloom/petal.png';
import poppyImage from '../../../assets/effects/bloom/poppy.png';
import StrokeLayer from '../../ink/StrokeLayer.js';
import PosedView from '../shared/PosedView.js';
import SpriteGroup from '../shared/SpriteGroup.js';
import Stem from './Stem.js';

const FLOWER_IMAGES = [peonyImage, daisyImage, poppyImage, anemoneImage, peonyImage, marigoldImage];

const Plant = ({ plant: { motion, stem, flowers }, flowerImage, clock }) => (
  <PosedView clock={clock} motion={motion} getPose={getPlantPose}>
    <Stem stem={stem} />
    <SpriteGroup images={[flowerImage]} clock={clock} motions={flowers} getPose={getFlowerPose} />
  </PosedView>
);

const Bloom = ({ strokes, layout, clock }) => {
  const plan = useMemo(() => createBloomPlan(strokes, layout), [strokes, layout]);
  return (
    <>
      <StrokeLayer strokes={strokes} />
      {plan.plants.map((plant, index) => (
        <Plant key={index} plant={plant} flowerImage={FLOWER_IMAGES[index % FLOWER_IMAGES.length]} clock={clock} />
      ))}
      <SpriteGroup images={[petalImage]} clock={clock} motions={plan.petals} getPose={getPetalPose} />
    </>
  );
};

export default {
  Component: Bloom,
  description: 'Stems grow out of your ink and open into flowers.',
  durationMs: 9000,
  stillFrameMs: 6000,
};
