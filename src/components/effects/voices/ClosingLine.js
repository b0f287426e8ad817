import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CLOSING_LINE } from '../../../content/voices.js';
import ReplyWriter from '../../page/ReplyWriter.js';

const MAX_WIDTH = 620;
const TOP_FRACTION = 0.33;

const ClosingLine = ({ layout: { contentRect, fontSize }, clock: { intensity } }) => {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: intensity.get() }));
  const width = Math.min(MAX_WIDTH, contentRect.width);
  const height = (1 - TOP_FRACTION) * contentRect.height;
  const position = {
    left: contentRect.left + (contentRect.width - width) / 2,
    top: contentRect.top + TOP_FRACTION * contentRect.height,
  };
  return (
    <Animated.View style={[styles.line, position, fadeStyle]}>
      <ReplyWriter text={CLOSING_LINE} width={width} height={height} fontSize={fontSize} testID="voices-closing-line" />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  line: { position: 'absolute', pointerEvents: 'none' },
});

export default ClosingLine;
