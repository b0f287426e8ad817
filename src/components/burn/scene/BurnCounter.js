import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COMPOSITED_LAYER } from '../../../styles/compositedLayer.js';
import theme from '../../../styles/theme.js';
import { formatCount } from '../../../utils/text.js';
import AppText from '../../ui/AppText.js';
import Gradient from '../../ui/Gradient.js';
import RadialGlow from '../../ui/RadialGlow.js';

const BAR_WIDTH = 264;
const BAR_HEIGHT = 6;
const GLOW_SIZE = 48;
// Limits the React renders of the count, whatever the size of the archive.
const MAX_COUNT_UPDATES = 24;

const BurnCounter = ({ pageCount, progress }) => {
  const [burntCount, setBurntCount] = useState(0);
  useAnimatedReaction(
    () => Math.floor((Math.floor(progress.get() * MAX_COUNT_UPDATES) * pageCount) / MAX_COUNT_UPDATES),
    (count, previousCount) => {
      if (count !== previousCount) {
        scheduleOnRN(setBurntCount, count);
      }
    },
  );
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: progress.get() * BAR_WIDTH }] }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Pages burned"
      aria-valuemin={0}
      aria-valuemax={pageCount}
      aria-valuenow={burntCount}
    >
      <AppText variant="label">{burntCount.toLocaleString('en-GB')} of {formatCount(pageCount, 'page')}</AppText>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, offsetStyle]}>
          <Gradient colors={theme.gradients.amber} direction="right" />
        </Animated.View>
      </View>
      <Animated.View style={[COMPOSITED_LAYER, styles.tip, offsetStyle]}>
        <RadialGlow color={theme.colors.amber} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    width: BAR_WIDTH,
    height: BAR_HEIGHT,
    marginTop: 10,
    borderRadius: theme.radius.pill,
    overflow: 'hidden',
    backgroundColor: theme.colors.nightHigh,
  },
  fill: { flex: 1, left: -BAR_WIDTH },
  tip: { left: -GLOW_SIZE / 2, bottom: (BAR_HEIGHT - GLOW_SIZE) / 2, width: GLOW_SIZE, height: GLOW_SIZE },
});

export default BurnCounter;
