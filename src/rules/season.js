import { getLocalDate } from '../utils/dates.js';

const OCTOBER_MONTH_INDEX = 9;
const FIRST_SEASON_DAY = 24;
const EVENING_START_HOUR = 18;

export const isSeasonalWeek = (now) => now.getMonth() === OCTOBER_MONTH_INDEX && now.getDate() >= FIRST_SEASON_DAY;

export const isSeasonalEvening = (now) => isSeasonalWeek(now) && now.getHours() >= EVENING_START_HOUR;

/** `candleHeldDate` and `candleLitDate` each override the default for that one local date. */
export const isCandleLit = ({ isCandleLitByDefault, candleHeldDate, candleLitDate }, now) => {
  const today = getLocalDate(now);
  return isSeasonalEvening(now) && candleHeldDate !== today && (isCandleLitByDefault || candleLitDate === today);
};

/** Returns the settings fields that a tap on the candle changes. */
export const toggleCandle = (settings, now) => (isCandleLit(settings, now)
  ? { candleHeldDate: getLocalDate(now), candleLitDate: null }
  : { candleHeldDate: null, candleLitDate: getLocalDate(now) });
