import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';

const DamageNotice = ({ title, description, testID }) => (
  <View style={styles.notice} testID={testID}>
    <Icon name="liquid-spot" size={72} color="userInkBleed" />
    <AppText variant="subheading" color="paperHeading" style={styles.text}>{title}</AppText>
    <AppText color="paperLabel" style={styles.text}>{description}</AppText>
  </View>
);

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { maxWidth: 400, textAlign: 'center' },
});

export default DamageNotice;
