import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';

/** A lighter card laid on the page. */
const PaperSlip = ({ style, ...viewProps }) => <View {...viewProps} style={[styles.slip, style]} />;

const styles = StyleSheet.create({
  slip: {
    borderRadius: theme.radius.small,
    backgroundColor: theme.colors.paperLight,
    boxShadow: theme.shadows.onPaper,
  },
});

export default PaperSlip;
