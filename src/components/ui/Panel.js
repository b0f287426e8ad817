import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from './AppText.js';

/** A raised night surface with an optional heading. */
const Panel = ({ title, children, style, ...viewProps }) => (
  <View {...viewProps} style={[styles.panel, style]}>
    {title && <AppText variant="subheading" role="heading" aria-level={2}>{title}</AppText>}
    {children}
  </View>
);

const styles = StyleSheet.create({
  panel: { padding: 24, gap: 14, borderRadius: theme.radius.large, backgroundColor: theme.colors.nightLow },
});

export default Panel;
