import { Image, StyleSheet, View } from 'react-native';
import paperImage from '../../assets/images/paper.jpg';
import theme from '../../styles/theme.js';

const PaperCard = ({ children, style, ...viewProps }) => (
  <View {...viewProps} style={[styles.card, style]}>
    <View style={styles.texture} aria-hidden>
      <Image source={paperImage} resizeMode="stretch" fadeDuration={0} style={styles.image} />
    </View>
    <View>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  card: { borderRadius: 10, backgroundColor: theme.colors.paper, boxShadow: theme.shadows.onNight },
  texture: { position: 'absolute', inset: 0, borderRadius: 10, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});

export default PaperCard;
