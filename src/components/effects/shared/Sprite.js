import Animated from 'react-native-reanimated';
import usePoseStyle from './usePoseStyle.js';

/** A moving image, stretched to `motion.rect`. See usePoseStyle for `motion` and `getPose`. */
const Sprite = ({ image, clock, motion, getPose }) => {
  const poseStyle = usePoseStyle(clock, motion, getPose);
  return <Animated.Image source={image} resizeMode="stretch" fadeDuration={0} style={poseStyle} aria-hidden />;
};

export default Sprite;
