import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLineLetters, layoutTruncatedText } from '../../copperplate/layoutText.js';
import theme from '../../styles/theme.js';
import StaticLetters from './StaticLetters.js';
import useScaledFontSize from './useScaledFontSize.js';

/** Static copperplate, as tall as its lines. Text past `maxLines` ends in an ellipsis. `color` is a colour value. */
const CopperplateText = ({ text, width, fontSize, color = theme.colors.replyInk, maxLines, style, testID }) => {
  const scaledFontSize = useScaledFontSize(fontSize);
  const { lines, height } = useMemo(
    () => layoutTruncatedText(text, { width, fontSize: scaledFontSize, maxLines }),
    [text, width, scaledFontSize, maxLines],
  );
  if (lines.length === 0) {
    return null;
  }
  return (
    <View accessible role="img" aria-label={text} style={[styles.text, { width, height }, style]} testID={testID}>
      {lines.map((line) => <StaticLetters key={line.startIndex} letters={getLineLetters(line)} color={color} />)}
    </View>
  );
};

const styles = StyleSheet.create({
  text: { pointerEvents: 'none' },
});

export default CopperplateText;
