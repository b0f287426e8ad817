import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { BAND } from '../../animation/burn/assetMetrics.js';
import { getFramePosition } from '../../animation/burn/burnFrame.js';
import contours from '../../assets/burn/contours.json';
import BandRectangle from './BandRectangle.js';
import EmberContour from './EmberContour.js';

/** The char and the glowing edge behind a clip line. A ScorchBand must be drawn over it, to hide its straight top. */
const EmberEdge = ({ front: { geometry, bandOffset, frameCount }, progress }) => {
  const { span, scale } = geometry;
  const height = BAND.charDepth * scale;
  const frameIndex = useDerivedValue(() => Math.floor(getFramePosition(geometry, progress.get(), frameCount)));

  return (
    <BandRectangle geometry={geometry} top={0} height={height}>
      <Svg width={span} height={height} viewBox={`${bandOffset} 0 ${span / scale} ${BAND.charDepth}`}>
        <EmberContour paths={contours.edgePaths} frameIndex={frameIndex} />
      </Svg>
    </BandRectangle>
  );
};

export default EmberEdge;
