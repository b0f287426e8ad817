import { getBackdropPose } from '../../../animation/effects/backdrop.js';
import BaseColor from './BaseColor.js';
import Sprite from './Sprite.js';

/** A translucent `image` over the whole page, which enters first and leaves last. */
const Backdrop = ({ image, rect, layout, clock }) => (
  <>
    <BaseColor layout={layout} clock={clock} />
    <Sprite image={image} clock={clock} motion={{ rect }} getPose={getBackdropPose} />
  </>
);

export default Backdrop;
