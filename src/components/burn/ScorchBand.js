import { Image } from 'react-native';
import { BAND } from '../../animation/burn/assetMetrics.js';
import scorchBandImage from '../../assets/burn/scorchBand.png';
import BandRectangle from './BandRectangle.js';

/** The browning paper ahead of an EmberEdge. It is opaque on the clip line, which it hides. */
const ScorchBand = ({ front: { geometry, bandOffset } }) => {
  const { scale } = geometry;
  const height = (BAND.scorchDepth + BAND.charDepth / 2) * scale;
  const imageBox = { left: -bandOffset * scale, width: BAND.length * scale, height };

  return (
    <BandRectangle geometry={geometry} top={-BAND.scorchDepth * scale} height={height}>
      <Image source={scorchBandImage} resizeMode="stretch" fadeDuration={0} style={imageBox} />
    </BandRectangle>
  );
};

export default ScorchBand;
