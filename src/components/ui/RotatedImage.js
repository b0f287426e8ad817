import { Image, StyleSheet } from 'react-native';

/**
 * An image that fills its parent, rotated by a constant `angle` in radians about `pivot`, or its centre. An animated
 * parent can then stay axis-aligned, which is cheaper to composite.
 */
const RotatedImage = ({ image, angle, pivot }) => {
  const rotation = { transform: [{ rotate: `${angle}rad` }], transformOrigin: pivot && [pivot.x, pivot.y, 0] };
  return <Image source={image} resizeMode="stretch" fadeDuration={0} style={[styles.image, rotation]} />;
};

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});

export default RotatedImage;
