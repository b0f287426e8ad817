import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText.js';

/** A word in script. Native text clips at its frame, so the frame is padded for swashes and offset by margins. */
const SpellWord = ({ word, fontSize, color }) => (
  <AppText
    variant="script"
    color={word === 'aurum' ? 'brass' : color}
    maxFontSizeMultiplier={1.15}
    style={[styles.word, { fontSize, lineHeight: 1.5 * fontSize, marginVertical: -0.2 * fontSize }]}
  >
    {word}
  </AppText>
);

const styles = StyleSheet.create({
  word: { paddingHorizontal: 18, marginHorizontal: -14 },
});

export default SpellWord;
