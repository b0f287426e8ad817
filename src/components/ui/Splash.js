import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import theme from '../../styles/theme.js';
import WaxSealArt from '../desk/art/WaxSealArt.js';

const FADE = { duration: theme.durations.fade };

/** Continues the native launch screen and fades out. It takes no pointers, so the page accepts ink during the fade. */
const Splash = ({ isVisible }) => {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, FADE) }));
  return (
    <Animated.View style={[styles.splash, fadeStyle]} aria-hidden>
      <WaxSealArt scale={1.5} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  splash: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: theme.colors.night,
  },
});

export default Splash;
