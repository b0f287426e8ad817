import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { convertBoundsToRect } from '../../ink/bounds.js';
import { getInkBounds } from '../../ink/strokeGeometry.js';
import { joinCentreLinePaths, joinOutlinePaths } from '../../ink/strokePaths.js';
import { CORE_FADE_FRACTION } from '../../rules/absorption.js';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';
import theme from '../../styles/theme.js';
import { getProgress } from '../../utils/math.js';
import CroppedSvg from '../ink/CroppedSvg.js';

const PADDING = 8;
const BLEED_LAYERS = [
  { width: 11, opacity: 0.09 },
  { width: 7, opacity: 0.17 },
  { width: 3.6, opacity: 0.34 },
];

/** One handwritten word: its dark core fades while a wider, paler copy spreads and then fades to `residualOpacity`. */
const AbsorbedWord = ({ strokes, startMs, endMs, elapsedMs, isFinished, residualOpacity }) => {
  const rect = convertBoundsToRect(getInkBounds(strokes), PADDING);
  const layerStyle = isFinished ? styles.staticLayer : COMPOSITED_LAYER;
  const centreLinePath = joinCentreLinePaths(strokes);

  const coreStyle = useAnimatedStyle(() => ({
    opacity: 1 - getProgress(getProgress(elapsedMs.get(), startMs, endMs), 0, CORE_FADE_FRACTION),
  }));
  const bleedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(getProgress(elapsedMs.get(), startMs, endMs), [0, 0.3, 1], [0, 1, residualOpacity]),
  }));

  return (
    <>
      <Animated.View style={[layerStyle, rect, bleedStyle]}>
        <CroppedSvg
          rect={rect}
          fill="none"
          stroke={theme.colors.userInkBleed}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {BLEED_LAYERS.map(({ width, opacity }) => (
            <Path key={width} d={centreLinePath} strokeWidth={width} strokeOpacity={opacity} />
          ))}
        </CroppedSvg>
      </Animated.View>
      <Animated.View style={[layerStyle, rect, coreStyle]} testID="absorbed-word">
        <CroppedSvg rect={rect}>
          <Path d={joinOutlinePaths(strokes)} fill={theme.colors.userInk} />
        </CroppedSvg>
      </Animated.View>
    </>
  );
};

const styles = StyleSheet.create({
  staticLayer: { position: 'absolute' },
});

export default memo(AbsorbedWord);
