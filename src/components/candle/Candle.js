import { StyleSheet, View } from 'react-native';
import DeskControl from '../desk/DeskControl.js';
import CandleFlame from './CandleFlame.js';
import { CANDLE_SIZE } from './candleMetrics.js';
import CandleSmoke from './CandleSmoke.js';
import Chamberstick from './Chamberstick.js';

/** `frame` is the result of getCandleFrame. */
const Candle = ({ frame, isLit, isMirrored, onPress }) => {
  const scale = frame.width / CANDLE_SIZE.width;
  const transform = [{ scaleX: isMirrored ? -scale : scale }, { scaleY: scale }];
  return (
    <DeskControl
      aria-label={isLit ? 'Snuff the candle and keep daylight until midnight' : 'Light the candle'}
      onPress={onPress}
      style={[styles.control, frame]}
      testID="candle"
    >
      <View style={[styles.art, { transform }]} aria-hidden>
        <Chamberstick />
        {isLit ? <CandleFlame /> : <CandleSmoke />}
      </View>
    </DeskControl>
  );
};

const styles = StyleSheet.create({
  control: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  art: { ...CANDLE_SIZE, pointerEvents: 'none' },
});

export default Candle;
