import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import theme from '../../../styles/theme.js';
import PaperCard from '../../ui/PaperCard.js';

const { colors } = theme;

const LOOP_SEGMENT = 'c5 0 8-10 5-10s-2 10 3 10q3 0 4-5q0 5 4 5';
const HANDWRITING_PATH = `M31 40${LOOP_SEGMENT.repeat(4)}M31 58${LOOP_SEGMENT.repeat(3)}`;

const DeskArt = ({ isMirrored }) => (
  <PaperCard style={isMirrored ? styles.tiltedRight : styles.tiltedLeft}>
    <View>
      <Svg width={128} height={100} viewBox="0 0 128 100">
        <Path d={HANDWRITING_PATH} fill="none" stroke={colors.userInk} strokeWidth={1.1} strokeLinecap="round" />
        <G transform={isMirrored ? 'translate(128 0) scale(-1 1)' : 'scale(1 1)'}>
          <Rect x={8} y={28} width={12} height={44} rx={6} fill={colors.nightMid} />
          <Circle cx={14} cy={35} r={3.8} fill={colors.amber} />
          <Circle cx={14} cy={50} r={2} fill={colors.textMuted} />
          <Circle cx={14} cy={64} r={2} fill={colors.textMuted} />
          <Path d="M101 0h10v28l-5-5l-5 5z" fill={colors.silk} />
          <Path d="M128 44h-9q-6 7 0 14h9z" fill={colors.brass} stroke={colors.brassDark} strokeWidth={0.7} />
          <Circle cx={108} cy={83} r={8} fill={colors.wax} />
          <Circle cx={108} cy={83} r={5} fill="none" stroke={colors.onDanger} strokeWidth={0.8} />
        </G>
      </Svg>
    </View>
  </PaperCard>
);

const styles = StyleSheet.create({
  tiltedLeft: { transform: [{ rotate: '-5deg' }] },
  tiltedRight: { transform: [{ rotate: '5deg' }] },
});

export default DeskArt;
