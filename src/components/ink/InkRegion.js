import { StyleSheet, View } from 'react-native';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';
import CroppedSvg from './CroppedSvg.js';

/**
 * An Svg that covers only `rect` of the page, drawn at `scale`. Android allocates a bitmap of the view's size at every
 * redraw, so a view that changes often must be small.
 */
const InkRegion = ({ rect, scale, children }) => (
  <View style={[styles.layer, { left: rect.left * scale, top: rect.top * scale }]} aria-hidden>
    <CroppedSvg rect={rect} scale={scale}>{children}</CroppedSvg>
  </View>
);

const styles = StyleSheet.create({
  layer: { ...COMPOSITED_LAYER, pointerEvents: 'none' },
});

export default InkRegion;
