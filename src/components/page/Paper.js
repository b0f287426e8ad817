import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import paperImage from '../../assets/images/paper.jpg';
import theme from '../../styles/theme.js';
import Gradient from '../ui/Gradient.js';

const GUTTER_COLORS = ['80', '38', '0d', '00'].map((alpha) => theme.colors.paperShadow + alpha);
const GUTTER_LOCATIONS = [0, 0.12, 0.45, 1];
const PAGE_EDGE_OPACITIES = [0.3, 0.38, 0.46, 0.54];

/** The paper, with the book's gutter on one side and its page edges on the other. */
const Paper = ({ isMirrored }) => (
  <View style={[styles.paper, isMirrored && styles.mirrored]} aria-hidden>
    <Image source={paperImage} resizeMode="stretch" fadeDuration={0} style={styles.image} />
    <Gradient colors={GUTTER_COLORS} locations={GUTTER_LOCATIONS} direction="right" style={styles.gutter} />
    <View style={styles.pageEdges}>
      {PAGE_EDGE_OPACITIES.map((opacity) => <View key={opacity} style={[styles.pageEdge, { opacity }]} />)}
      <View style={styles.cover} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  paper: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: theme.colors.paper },
  mirrored: { transform: [{ scaleX: -1 }] },
  image: { width: '100%', height: '100%' },
  gutter: { width: '7.5%' },
  pageEdges: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: 17,
    flexDirection: 'row',
    justifyContent: 'space-between',
    backgroundColor: theme.colors.paperEdge,
  },
  pageEdge: { width: 1, backgroundColor: theme.colors.brassDark },
  cover: { width: 6, backgroundColor: theme.colors.nightMid },
});

export default memo(Paper);
