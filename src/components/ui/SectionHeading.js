import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';

const SectionHeading = ({ title, detail, style }) => (
  <View style={[styles.heading, style]}>
    <AppText variant="heading" role="heading" aria-level={2}>{title}</AppText>
    {detail && <AppText variant="caption" color="textMuted">{detail}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12, paddingHorizontal: 4 },
});

export default SectionHeading;
