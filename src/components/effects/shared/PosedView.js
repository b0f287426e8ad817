import Animated from 'react-native-reanimated';
import usePoseStyle from './usePoseStyle.js';

/** Moves `children` without redrawing them. See usePoseStyle for `motion` and `getPose`. */
const PosedView = ({ clock, motion, getPose, style, children }) => {
  const poseStyle = usePoseStyle(clock, motion, getPose);
  return <Animated.View style={[style, poseStyle]} aria-hidden>{children}</Animated.View>;
};

export default PosedView;
