import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';

const Epigraph = ({ text }) => (
  <View style={styles.epigraph}>
    <AppText variant="script" color="replyInkOnNight" style={styles.text}>{text}</AppText>
    <AppText variant="overline" color="textMuted" style={styles.text}>A. T. Vell</AppText>
  </View>
);

const styles = StyleSheet.create({
  epigraph: { gap: 10, marginTop: 10 },
  // Native text views clip the flourishes that overhang their bounds.
  text: { paddingHorizontal: 10 },
});

export default Epigraph;
