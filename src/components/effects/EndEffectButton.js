import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import theme from '../../styles/theme.js';
import PageFooter from '../page/PageFooter.js';
import AppText from '../ui/AppText.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';

/** The accessible equivalent of a tap on the page. It is invisible unless the effect has a `hint`. */
const EndEffectButton = ({ layout, clock, description, hint, onPress }) => {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clock.intensity.get() }));
  return (
    <PageFooter layout={layout}>
      <FeedbackPressable aria-label={`End the spell. ${description}`} onPress={onPress} style={styles.button}>
        {hint && (
          <Animated.View style={[styles.hint, fadeStyle]}>
            <AppText variant="captionBold" color="paperLabel">{hint}</AppText>
          </Animated.View>
        )}
      </FeedbackPressable>
    </PageFooter>
  );
};

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  hint: {
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.paperLight,
  },
});

export default EndEffectButton;
