const SeasonalCandle = () => null;

export default SeasonalCandle;
