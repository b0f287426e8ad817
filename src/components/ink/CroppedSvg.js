import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';

/**
 * An Svg that covers only `rect` of the page, drawn at `scale`. Android allocates a bitmap of the view's size at every
 * redraw, so a view that changes often must be small.
 */
const CroppedSvg = ({ rect: { left, top, width, height }, scale, children }) => (
  <View style={[styles.layer, { left: left * scale, top: top * scale }]} aria-hidden>
    <Svg width={width * scale} height={height * scale} viewBox={`${left} ${top} ${width} ${height}`}>{children}</Svg>
  </View>
);

const styles = StyleSheet.create({
  layer: { ...COMPOSITED_LAYER, pointerEvents: 'none' },
});

export default CroppedSvg;
