import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import theme from '../../styles/theme.js';

const STAR = 'M0 -9Q1 -1 9 0Q1 1 0 9Q-1 1 -9 0Q-1 -1 0 -9Z';
const RULES = 'M16 0L22 -1.6L84 0L22 1.6ZM-16 0L-22 -1.6L-84 0L-22 1.6Z';

const Ornament = () => (
  <View style={styles.ornament} aria-hidden>
    <Svg width={170} height={20} viewBox="-85 -10 170 20">
      <Path d={STAR} fill={theme.colors.wax} />
      <Path d={RULES} fill={theme.colors.paperLabel} />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  ornament: { alignItems: 'center' },
});

export default Ornament;
