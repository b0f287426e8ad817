import { getBaseColorPose } from '../../../animation/effects/backdrop.js';
import theme from '../../../styles/theme.js';
import PageTint from './PageTint.js';

/** Covers the paper with its plain colour while a backdrop shows, so that its texture is not blended in every frame. */
const BaseColor = ({ layout, clock }) => (
  <PageTint color={theme.colors.paper} layout={layout} clock={clock} getPose={getBaseColorPose} />
);

export default BaseColor;
