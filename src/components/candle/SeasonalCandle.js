import { memo } from 'react';
import { isCandleLit, isSeasonalEvening, toggleCandle } from '../../rules/season.js';
import useClockStore from '../../stores/clockStore.js';
import useSettingsStore from '../../stores/settingsStore.js';
import Candle from './Candle.js';
import Candlelight from './Candlelight.js';
import { getCandleFrame } from './candleMetrics.js';

/** The candle and its light, on the evenings of the October week only. */
const SeasonalCandle = ({ layout }) => {
  const now = useClockStore((state) => state.now);
  const settings = useSettingsStore((state) => state.settings);
  if (!isSeasonalEvening(now)) {
    return null;
  }

  const isLit = isCandleLit(settings, now);
  const frame = getCandleFrame(layout);
  const lightSource = { x: frame.left + frame.width / 2, y: frame.top + frame.height / 5, radius: frame.height * 2 };
  const handlePress = () => useSettingsStore.getState().updateSettings(toggleCandle(settings, now));
  return (
    <>
      {isLit && <Candlelight source={lightSource} />}
      <Candle frame={frame} isLit={isLit} isMirrored={layout.isLeftHanded} onPress={handlePress} />
    </>
  );
};

export default memo(SeasonalCandle);
