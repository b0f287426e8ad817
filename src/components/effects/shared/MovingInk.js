import CroppedSvg from '../../ink/CroppedSvg.js';
import InkPath from './InkPath.js';
import PosedView from './PosedView.js';

/** Draws each of `groups`, a list of { strokes, motion }, in a view of its own. */
const MovingInk = ({ groups, clock, getPose }) => groups.map(({ strokes, motion }, index) => (
  <PosedView key={index} clock={clock} motion={motion} getPose={getPose}>
    <CroppedSvg rect={motion.rect}><InkPath strokes={strokes} /></CroppedSvg>
  </PosedView>
));

export default MovingInk;
