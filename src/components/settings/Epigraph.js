import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText.js';

const Epigraph = ({ text }) => (
  <View style={styles.epigraph}>
    <AppText variant="script" color="replyInkOnNight">{text}</AppText>
    <AppText variant="overline" color="textMuted">A. T. Vell</AppText>
  </View>
);

const styles = StyleSheet.create({
  epigraph: { gap: 10, paddingHorizontal: 8 },
});

export default Epigraph;
