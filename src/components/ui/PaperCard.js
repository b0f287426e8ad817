import { Image, StyleSheet, View } from 'react-native';
import paperImage from '../../assets/images/paper.jpg';
import theme from '../../styles/theme.js';

/** A loose sheet of the diary's paper on a night surface. */
const PaperCard = ({ borderRadius = 10, style, children, ...viewProps }) => (
  <View {...viewProps} style={[styles.card, { borderRadius }, style]}>
    <View style={[styles.background, { borderRadius }]} aria-hidden>
      <Image source={paperImage} resizeMode="stretch" fadeDuration={0} style={styles.image} />
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: { backgroundColor: theme.colors.paper, boxShadow: theme.shadows.onNight },
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  image: { width: '100%', height: '100%' },
});

export default PaperCard;
