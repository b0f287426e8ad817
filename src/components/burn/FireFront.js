import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { BAND } from '../../animation/burn/assetMetrics.js';
import { getFramePosition } from '../../animation/burn/burnFrame.js';
import { getClipY } from '../../animation/burn/frontGeometry.js';
import contours from '../../assets/burn/contours.json';
import scorchBandImage from '../../assets/burn/scorchBand.png';
import EmberContour from './EmberContour.js';
import { getCenteredBox, getLayerStyle } from './layerStyles.js';

const FRAME_COUNT = contours.edgePaths.length;

/** The band of scorch, char and embers that travels with the clip line and hides it. */
const FireFront = ({ geometry, bandOffset, progress }) => {
  const { angle, height, span, scale } = geometry;
  const scorchDepth = BAND.scorchDepth * scale;
  const charDepth = BAND.charDepth * scale;
  const frameIndex = useDerivedValue(() => Math.floor(getFramePosition(geometry, progress.get(), FRAME_COUNT)));
  const bandStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: getClipY(geometry, progress.get()) - height / 2 },
      { rotate: `${angle}rad` },
      { translateY: (charDepth - scorchDepth) / 2 },
    ],
  }));
  const bandBox = getCenteredBox(geometry, span, scorchDepth + charDepth);
  const scorchBox = { left: -bandOffset * scale, width: BAND.length * scale, height: scorchDepth + charDepth / 2 };

  return (
    <Animated.View style={[getLayerStyle(geometry), bandBox, bandStyle]}>
      <View style={[styles.layer, { top: scorchDepth }]}>
        <Svg width={span} height={charDepth} viewBox={`${bandOffset} 0 ${span / scale} ${BAND.charDepth}`}>
          <EmberContour paths={contours.edgePaths} frameIndex={frameIndex} />
        </Svg>
      </View>
      <Image source={scorchBandImage} resizeMode="stretch" fadeDuration={0} style={[styles.layer, scorchBox]} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});

export default FireFront;
