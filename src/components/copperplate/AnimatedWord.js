import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getProgress } from '../../utils/math.js';
import AnimatedGlyph from './AnimatedGlyph.js';
import FallbackType from './FallbackType.js';
import OutlineSvg from './OutlineSvg.js';

const FadingFallbackType = ({ letter, penTime, color }) => {
  const { startTime, endTime } = letter;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: getProgress(penTime.get(), startTime, endTime) }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <FallbackType letter={letter} color={color} />
    </Animated.View>
  );
};

/** A word in an Svg of its own, since react-native-svg rasterises a whole Svg again when any child changes. */
const AnimatedWord = ({ letters, penTime, color }) => (
  <>
    <OutlineSvg letters={letters}>
      {letters.map((letter, index) => (
        letter.glyph && <AnimatedGlyph key={index} {...letter} penTime={penTime} color={color} />
      ))}
    </OutlineSvg>
    {letters.map((letter, index) => (
      !letter.glyph && <FadingFallbackType key={index} letter={letter} penTime={penTime} color={color} />
    ))}
  </>
);

export default AnimatedWord;
