import { StyleSheet, Text } from 'react-native';
import { FALLBACK_FONT_SIZE_EM } from '../../copperplate/metrics.js';
import theme from '../../styles/theme.js';

const LINE_HEIGHT_RATIO = 1.8;
const BASELINE_RATIO = 1.28;

/** Shows a laid-out `letter` that has no traced glyph. `letter.fontSize` already includes the OS font scale. */
const FallbackType = ({ letter, color }) => {
  const fontSize = letter.fontSize * FALLBACK_FONT_SIZE_EM;
  // letter.width is an estimate: the margin keeps a wider run from being truncated.
  const margin = letter.width / 2 + fontSize;
  const frame = {
    left: letter.x - margin,
    top: letter.y - fontSize * BASELINE_RATIO,
    width: letter.width + 2 * margin,
  };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.text, frame, { color, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
    >
      {letter.text}
    </Text>
  );
};

const styles = StyleSheet.create({
  text: { position: 'absolute', fontFamily: theme.fonts.medium, textAlign: 'center' },
});

export default FallbackType;
