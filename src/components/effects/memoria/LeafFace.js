import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { buildScribblePath, getTurnProgress } from '../../../animation/memoria/memoriaPlan.js';
import { COMPOSITED_LAYER } from '../../../styles/compositedLayer.js';
import theme from '../../../styles/theme.js';
import { getProgress } from '../../../utils/math.js';
import Gradient from '../../ui/Gradient.js';

const { paper, paperEdge, paperLight, paperShade } = theme.colors;
const SIDES = {
  left: { sign: 1, origin: '100% 50%', colors: [paperShade, paper, paperLight, paperEdge], stops: [0, 0.2, 0.8, 1] },
  right: { sign: -1, origin: '0% 50%', colors: [paperEdge, paperLight, paper, paperShade], stops: [0, 0.2, 0.8, 1] },
};

/** One face of a turning leaf. The rising face is visible until the leaf is upright, and the other face afterwards. */
const LeafFace = ({ leafIndex, side, rect, isRising, clock: { elapsedMs, intensity } }) => {
  const { sign, origin, colors, stops } = SIDES[side];
  const perspective = 4.5 * rect.width;

  const turnStyle = useAnimatedStyle(() => {
    const progress = getTurnProgress(leafIndex, elapsedMs.get());
    const isVisible = isRising
      ? progress < 0.5 && (leafIndex === 0 || getTurnProgress(leafIndex - 1, elapsedMs.get()) > 0)
      : progress > 0.5 && getTurnProgress(leafIndex + 1, elapsedMs.get()) < 1;
    const degrees = 180 * Math.min(progress, 1 - progress);
    // Landed leaves fade during the exit, which uncovers the user's page.
    const opacity = isRising ? 1 : getProgress(intensity.get(), 0.6, 0.95);
    return {
      opacity: isVisible ? opacity : 0,
      transform: [{ perspective }, { rotateY: `${(sign * degrees).toFixed(2)}deg` }],
    };
  });

  return (
    <Animated.View style={[COMPOSITED_LAYER, rect, styles.face, { transformOrigin: origin }, turnStyle]}>
      <Gradient colors={colors} locations={stops} direction="right" />
      <View>
        <Svg width={rect.width} height={rect.height}>
          <Path
            d={buildScribblePath(rect, `${side} ${leafIndex}`)}
            fill="none"
            stroke={isRising ? theme.colors.replyInk : theme.colors.userInk}
            strokeOpacity={0.55}
            strokeWidth={0.8}
          />
        </Svg>
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  face: { borderWidth: StyleSheet.hairlineWidth, borderColor: paperEdge, backgroundColor: paper },
});

export default memo(LeafFace);
