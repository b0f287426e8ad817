import { useId } from 'react';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';
import theme from '../../styles/theme.js';
import { CANDLE_SIZE } from './candleMetrics.js';

const { brass, brassDark, brassLight, char, paperLight, paperShadow } = theme.colors;
const BRASS_SHADE = '#a87a2c';
const WAX_OUTLINE = '#a88850';

const GRADIENTS = {
  convexBrass: [[0, BRASS_SHADE], [0.26, brassLight], [0.52, brass], [0.84, '#8a5e1c'], [1, BRASS_SHADE]],
  concaveBrass: [[0, '#7d5418'], [0.4, '#c0923e'], [0.76, brassLight], [1, brass]],
  wax: [[0, '#ecd9ac'], [0.3, '#fffbee'], [0.65, '#f3e2b8'], [1, '#cdb078']],
};

const HANDLE_PATH = 'M84 131C102 135 111 117 102 108C95 101 82 107 84 117C85 121 88 123 91 123';

/** A brass chamberstick with a stub of candle, without its flame. */
const Chamberstick = () => {
  const idPrefix = useId();
  const getFill = (gradientName) => `url(#${idPrefix}${gradientName})`;
  return (
    <Svg {...CANDLE_SIZE}>
      <Defs>
        {Object.entries(GRADIENTS).map(([name, stops]) => (
          <LinearGradient key={name} id={`${idPrefix}${name}`}>
            {stops.map(([offset, color]) => <Stop key={offset} offset={offset} stopColor={color} />)}
          </LinearGradient>
        ))}
      </Defs>
      {[0, 2, 4, 6].map((inset) => (
        <Ellipse key={inset} cx={52} cy={137} rx={48 - inset} ry={13 - inset} fill={paperShadow} opacity={0.08} />
      ))}

      {/* Ring handle and thumb rest */}
      <G fill="none" strokeLinecap="round">
        <Path d={HANDLE_PATH} stroke={brassDark} strokeWidth={6.4} />
        <Path d={HANDLE_PATH} stroke={brass} strokeWidth={4.4} />
        <Path d="M84 112C86 106 94 103 100 106M104 121C102 127 97 130 92 130" stroke={brassLight} strokeWidth={1.3} />
      </G>
      <G fill={getFill('convexBrass')} stroke={brassDark} strokeWidth={0.9} strokeLinejoin="round">
        <Path d="M88 103C92 98 102 99 109 95C110 101 100 106 88 103Z" />

        {/* Dish */}
        <Path d="M5 127C8 138 28 143 48 143S88 138 91 127Z" />
        <Ellipse cx={48} cy={125} rx={44} ry={12.5} />
        <Ellipse cx={48} cy={125} rx={41} ry={10.8} fill="none" strokeDasharray="0.2 2.6" strokeLinecap="round" />
        <Ellipse cx={48} cy={125} rx={37.5} ry={9} fill={getFill('concaveBrass')} strokeWidth={0.7} />
        <Ellipse cx={48} cy={126.5} rx={26} ry={5.6} fill="none" strokeOpacity={0.4} strokeWidth={0.6} />

        {/* Stem, socket and drip pan */}
        <Path d="M44 116C44 121 39 123 34 125C36 131 60 131 62 125C57 123 52 121 52 116Z" />
        <Ellipse cx={48} cy={115} rx={8.5} ry={3.4} />
        <Path d="M36 94V104C36 110 42 113 48 113S60 110 60 104V94Z" />
        <Path d="M36 101Q48 106 60 101M36 103.5Q48 108.5 60 103.5" fill="none" strokeWidth={0.6} />
        <Path d="M28 92C29 101 67 101 68 92Z" />
        <Ellipse cx={48} cy={91.5} rx={20} ry={5} fill={getFill('concaveBrass')} />
      </G>
      <Path d="M9 130Q17 135.5 34 137" fill="none" stroke={paperLight} strokeLinecap="round" opacity={0.8} />

      {/* Wax, drips and wick */}
      <G fill={getFill('wax')} stroke={WAX_OUTLINE} strokeWidth={0.7} strokeLinejoin="round">
        <Path d="M38 52V91C40 94.5 56 94.5 58 91V52Z" />
        <Path d="M37.5 51C35 56 37 62 36 70C35.5 76 41 76 41 70C41 66 41 62 43 62C45 62 44 66 46.5 66C49 66 47 58 51 58C54 58 53 70 53 78C53 84 58.5 84 58.5 78C58 68 60.5 57 58.5 52Z" />
        <Path d="M39 92C35 92 33 94 36 95.5C37 98 36 103 38.5 103C41 103 40 98 41.5 96.5C45 96 44 93 39 92Z" />
        <Ellipse cx={48} cy={51.5} rx={10.5} ry={3.2} />
        <Ellipse cx={48} cy={51.8} rx={7} ry={1.7} fill="#f0cf8a" stroke="none" />
      </G>
      <Path d="M48 52C48 48 47.5 46 49.5 43" fill="none" stroke={char} strokeWidth={1.6} strokeLinecap="round" />
    </Svg>
  );
};

export default Chamberstick;
