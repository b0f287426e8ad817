import { memo } from 'react';
import { getInkRect } from '../../../animation/effects/inkGroups.js';
import CroppedSvg from '../../ink/CroppedSvg.js';
import InkPath from './InkPath.js';
import PosedView from './PosedView.js';

/** All of `strokes` in one cropped view, which is cheaper to fade than the page-sized views of StrokeLayer. */
const PosedInk = ({ strokes, color, clock, getPose }) => {
  if (strokes.length === 0) {
    return null;
  }
  const rect = getInkRect(strokes);
  return (
    <PosedView clock={clock} motion={{ rect }} getPose={getPose}>
      <CroppedSvg rect={rect}><InkPath strokes={strokes} color={color} /></CroppedSvg>
    </PosedView>
  );
};

export default memo(PosedInk);
