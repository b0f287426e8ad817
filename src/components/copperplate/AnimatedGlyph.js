import { memo } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { UNITS_PER_EM } from '../../copperplate/metrics.js';
import { getGlyphPathData } from '../../copperplate/outlinePath.js';
import { getStrokePathData } from '../../copperplate/strokePath.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH_DATA = 'M0 0';

/** One scheduled letter. The same Path holds its capsules and then its outline, so the swap cannot flicker. */
const AnimatedGlyph = ({ glyph, x, y, fontSize, startTime, deferredStartTime, endTime, penTime, color }) => {
  const { strokes, deferredStrokes } = glyph;
  const outline = getGlyphPathData({ glyph, x: 0, y: 0, fontSize: UNITS_PER_EM });

  const animatedProps = useAnimatedProps(() => {
    const time = penTime.get();
    if (time >= endTime) {
      return { d: outline };
    }
    const bodyPathData = getStrokePathData(strokes, time - startTime);
    const deferredPathData = getStrokePathData(deferredStrokes, time - deferredStartTime);
    return { d: bodyPathData + deferredPathData || EMPTY_PATH_DATA };
  });

  return (
    <G transform={`translate(${x} ${y}) scale(${fontSize / UNITS_PER_EM})`}>
      <AnimatedPath animatedProps={animatedProps} fill={color} />
    </G>
  );
};

export default memo(AnimatedGlyph);
