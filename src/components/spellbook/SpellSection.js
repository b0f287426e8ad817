import { StyleSheet, View } from 'react-native';
import SectionHeading from '../ui/SectionHeading.js';

const SpellSection = ({ title, detail, children, testID }) => (
  <View style={styles.section} testID={testID}>
    <SectionHeading title={title} detail={detail} style={styles.heading} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { flexGrow: 1, gap: 12 },
  heading: { justifyContent: 'space-between', marginTop: 9 },
});

export default SpellSection;
