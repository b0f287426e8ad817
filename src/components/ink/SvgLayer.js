import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

/** An Svg that fills its parent, ignores pointers, and is rasterised independently of its siblings. */
const SvgLayer = ({ scale = 1, children }) => (
  <View style={styles.layer} aria-hidden>
    <Svg width="100%" height="100%">
      <G transform={`scale(${scale})`}>{children}</G>
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none', backfaceVisibility: 'hidden' },
});

export default SvgLayer;
