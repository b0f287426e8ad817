import { getPageRect } from '../../../animation/effects/placement.js';
import { getFadePose } from '../../../animation/effects/poses.js';
import PosedView from './PosedView.js';

/**
 * A solid `color` over the whole page. By default its opacity is the clock's intensity. While it is opaque, the
 * compositor skips the layers below.
 */
const PageTint = ({ color, layout, clock, getPose = getFadePose }) => (
  <PosedView
    clock={clock}
    motion={{ rect: getPageRect(layout) }}
    getPose={getPose}
    style={{ backgroundColor: color }}
  />
);

export default PageTint;
