import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { BAND, FRONT_ANGLE } from '../../animation/burn/assetMetrics.js';
import { getFramePosition } from '../../animation/burn/burnFrame.js';
import { getClipY } from '../../animation/burn/frontGeometry.js';
import contours from '../../assets/burn/contours.json';
import scorchBandImage from '../../assets/burn/scorchBand.png';
import EmberContour from './EmberContour.js';
import { getCenteredBox, MOVING_LAYER } from './layerStyles.js';

const FRAME_COUNT = contours.edgePaths.length;

/** The band of scorch, char and embers that travels with the clip line and hides it. */
const FireFront = ({ geometry, bandOffset, progress }) => {
  const { span, scale } = geometry;
  const scorchDepth = BAND.scorchDepth * scale;
  const charDepth = BAND.charDepth * scale;
  const frameIndex = useDerivedValue(() => Math.floor(getFramePosition(geometry, progress.get(), FRAME_COUNT)));
  const bandStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${FRONT_ANGLE}rad` },
      { translateY: getClipY(geometry, progress.get()) + (charDepth - scorchDepth) / 2 },
    ],
  }));
  const scorchBox = { left: -bandOffset * scale, width: BAND.length * scale, height: scorchDepth + charDepth / 2 };

  return (
    <Animated.View style={[MOVING_LAYER, getCenteredBox(geometry, span, scorchDepth + charDepth), bandStyle]}>
      <View style={[styles.layer, { top: scorchDepth }]}>
        <Svg width={span} height={charDepth} viewBox={`${bandOffset} 0 ${span / scale} ${BAND.charDepth}`}>
          <EmberContour paths={contours.edgePaths} frameIndex={frameIndex} />
        </Svg>
      </View>
      <Image source={scorchBandImage} resizeMode="stretch" fadeDuration={0} style={[MOVING_LAYER, scorchBox]} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});

export default FireFront;
