import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import { getPageRect } from '../../../animation/effects/placement.js';
import { createInkRandom } from '../../../animation/effects/random.js';
import { createConstellation } from '../../../animation/stars/constellation.js';
import {
  getAscentPose,
  getIgnitionPose,
  getLinesPose,
  getSilverInkPose,
  getTwinklePose,
} from '../../../animation/stars/starsPoses.js';
import starImage from '../../../assets/effects/stars/star.png';
import { joinCentreLinePaths } from '../../../ink/strokePaths.js';
import BlurredPath from '../shared/BlurredPath.js';
import CroppedSvg from '../../ink/CroppedSvg.js';
import PosedView from '../shared/PosedView.js';
import SpriteGroup from '../shared/SpriteGroup.js';

const STAR_COLOR = '#fffaea';
const HALO_COLOR = '#a9c2ff1c';
const LINE_COLOR = '#c4d4ff';
const LINE_LAYERS = [[1, 0.6]];

const Constellation = ({ strokes, layout, clock }) => {
  const { skyStrokes, lines, rect, ascent, starGroups, brightStars } = useMemo(
    () => createConstellation(strokes, layout, createInkRandom(strokes)),
    [strokes, layout],
  );
  const inkLayers = [[1 + ascent.magnification, 1]];
  return (
    <PosedView clock={clock} motion={{ ...ascent, rect: getPageRect(layout) }} getPose={getAscentPose}>
      <PosedView clock={clock} motion={{ rect }} getPose={getSilverInkPose}>
        <CroppedSvg rect={rect}>
          <BlurredPath path={joinCentreLinePaths(skyStrokes)} paint={LINE_COLOR} layers={inkLayers} />
        </CroppedSvg>
      </PosedView>
      <PosedView clock={clock} motion={{ rect }} getPose={getLinesPose}>
        <CroppedSvg rect={rect}>
          <BlurredPath path={joinCentreLinePaths(lines)} paint={LINE_COLOR} layers={LINE_LAYERS} />
        </CroppedSvg>
      </PosedView>
      {starGroups.map(({ corePath, haloPaths, motion }, index) => (
        <PosedView key={index} clock={clock} motion={motion} getPose={getIgnitionPose}>
          <CroppedSvg rect={motion.rect}>
            {haloPaths.map((path, haloIndex) => <Path key={haloIndex} d={path} fill={HALO_COLOR} />)}
            <Path d={corePath} fill={STAR_COLOR} />
          </CroppedSvg>
        </PosedView>
      ))}
      <SpriteGroup images={[starImage]} clock={clock} motions={brightStars} getPose={getTwinklePose} />
    </PosedView>
  );
};

export default Constellation;
