import { StyleSheet, View } from 'react-native';

/** A rectangle in a FrontLayer, parallel to the clip line and centred along it. `top` is in band coordinates. */
const BandRectangle = ({ geometry, top, width = geometry.span, height, style, children }) => {
  const box = {
    left: (geometry.width - width) / 2,
    top: geometry.lagY - height / 2,
    width,
    height,
    transform: [{ rotate: `${geometry.angle}rad` }, { translateY: top + height / 2 }],
  };
  return <View style={[styles.rectangle, box, style]}>{children}</View>;
};

const styles = StyleSheet.create({
  rectangle: { position: 'absolute' },
});

export default BandRectangle;
