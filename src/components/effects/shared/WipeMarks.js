import { range } from 'es-toolkit';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { getCentredRect } from '../../../animation/effects/placement.js';
import { getMarkStrength, MAX_MARK_COUNT } from '../../../animation/effects/wipeTrail.js';
import { COMPOSITED_LAYER } from '../../../styles/compositedLayer.js';

const ORIGIN = { x: 0, y: 0 };

const WipeMark = ({ image, size, trail, markIndex, clock: { elapsedMs, intensity } }) => {
  const opacity = useDerivedValue(() => getMarkStrength(trail.get(), markIndex, elapsedMs.get()) * intensity.get());
  const markStyle = useAnimatedStyle(() => {
    const { x, y } = trail.get()[markIndex] ?? ORIGIN;
    return { opacity: opacity.get(), transform: [{ translateX: Math.round(x) }, { translateY: Math.round(y) }] };
  });
  return (
    <Animated.Image
      source={image}
      fadeDuration={0}
      style={[COMPOSITED_LAYER, getCentredRect(ORIGIN, size), markStyle]}
      aria-hidden
      testID="wipe-mark"
    />
  );
};

/** Stamps `image`, a soft patch of clear paper, along the shared value `trail`. This avoids an animated mask. */
const WipeMarks = (markProps) =>
  range(MAX_MARK_COUNT).map((markIndex) => <WipeMark key={markIndex} markIndex={markIndex} {...markProps} />);

export default WipeMarks;
