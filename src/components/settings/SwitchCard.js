import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';
import CardContent from './CardContent.js';
import { cardStyles } from './cardStyles.js';

const THUMB_TRAVEL = 22;
const THUMB_TIMING = { duration: theme.durations.press };

/** A card that is one switch: its whole area is the touch target. */
const SwitchCard = ({ title, description, art, glowColor, isOn, onChange }) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));
  return (
    <FeedbackPressable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={cardStyles.card}
    >
      <CardContent title={title} description={description} art={art} glowColor={isOn ? glowColor : null}>
        <View style={styles.indicator}>
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
          </View>
          <AppText variant="captionBold" color={isOn ? 'amberLight' : 'textLocked'}>{isOn ? 'On' : 'Off'}</AppText>
        </View>
      </CardContent>
    </FeedbackPressable>
  );
};

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  track: { width: 54, padding: 4, borderRadius: theme.radius.pill, backgroundColor: theme.colors.nightSunken },
  activeTrack: { backgroundColor: theme.colors.amber },
  thumb: { width: 24, height: 24, borderRadius: theme.radius.pill, backgroundColor: theme.colors.textLocked },
  activeThumb: { backgroundColor: theme.colors.onAmber },
});

export default SwitchCard;
