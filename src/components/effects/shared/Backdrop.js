import { getBackdropPose, getBaseColorPose } from '../../../animation/effects/backdrop.js';
import theme from '../../../styles/theme.js';
import PageTint from './PageTint.js';
import Sprite from './Sprite.js';

/**
 * A translucent `image` over the whole page, which enters first and leaves last. In between, an opaque base colour
 * covers the paper, so that the paper's texture is not blended in every frame.
 */
const Backdrop = ({ image, rect, layout, clock }) => (
  <>
    <PageTint color={theme.colors.paper} layout={layout} clock={clock} getPose={getBaseColorPose} />
    <Sprite image={image} clock={clock} motion={{ rect }} getPose={getBackdropPose} />
  </>
);

export default Backdrop;
