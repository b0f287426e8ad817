import { range } from 'es-toolkit';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import theme from '../../styles/theme.js';
import { bookTypography } from './bookTypography.js';

export const DROP_CAPITAL_SIZE = 80;

const LATTICE = range(-80, 81, 10).map((x) => `M${x} 0l80 80M${x} 80l80 -80`).join('');

const DropCapital = ({ letter, style }) => (
  <View style={[styles.box, style]}>
    <Svg width={DROP_CAPITAL_SIZE} height={DROP_CAPITAL_SIZE} viewBox="0 0 80 80" style={styles.ornament}>
      <Path d={LATTICE} stroke={theme.colors.brass} strokeWidth={0.5} opacity={0.4} />
      <Rect x={2} y={2} width={76} height={76} fill="none" stroke={theme.colors.night} strokeWidth={4} />
      <Rect x={4} y={4} width={72} height={72} fill="none" stroke={theme.colors.brass} />
    </Svg>
    <Text allowFontScaling={false} style={styles.letter}>{letter}</Text>
  </View>
);

const styles = StyleSheet.create({
  box: { width: DROP_CAPITAL_SIZE, height: DROP_CAPITAL_SIZE, backgroundColor: theme.colors.night },
  ornament: { position: 'absolute' },
  letter: {
    ...bookTypography.body,
    fontSize: 70,
    lineHeight: DROP_CAPITAL_SIZE,
    marginTop: -3,
    textAlign: 'center',
    color: theme.colors.amberLight,
  },
});

export default DropCapital;
