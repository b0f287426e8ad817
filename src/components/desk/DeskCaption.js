import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import useSheetStore from '../../stores/sheetStore.js';
import theme from '../../styles/theme.js';

const FADE_TIMING = { duration: theme.durations.fade };

/** Text beside a desk object. It fades out during a spell, which may darken the paper behind it. */
const DeskCaption = ({ style, children }) => {
  const isSpellPlaying = useSheetStore(({ sheet }) => sheet.kind === 'live' && sheet.casts.length > 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isSpellPlaying ? 0 : 1, FADE_TIMING) }));
  return <Animated.View style={[style, fadeStyle]} testID="desk-caption">{children}</Animated.View>;
};

export default DeskCaption;
