import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getParticleState } from '../../animation/burn/burnFrame.js';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';

/** A spark or an ash flake. */
const Particle = ({ geometry, particle, image, progress }) => {
  const { size } = particle;
  const box = { left: -size / 2, top: -size / 2, width: size, height: size };
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, angle, opacity } = getParticleState(geometry, particle, progress.get());
    return { opacity, transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle}rad` }] };
  });

  return <Animated.Image source={image} fadeDuration={0} style={[COMPOSITED_LAYER, box, animatedStyle]} />;
};

export default Particle;
