import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import theme from '../../../styles/theme.js';

const { colors } = theme;

const CARDS = [
  { angle: -13, top: 22, color: colors.paperEdge },
  { angle: 9, top: 10, color: colors.paperShade },
  { angle: -3, top: 26, color: colors.paperLight },
];

/** A library catalogue drawer. Its cards are blank when `isEmpty`. */
const CatalogueArt = ({ size, isEmpty = false }) => (
  <Svg width={size} height={size} viewBox="0 0 120 120">
    {CARDS.map(({ angle, top, color }) => (
      <G key={angle} transform={`rotate(${angle} 60 90) translate(24 ${top})`}>
        <Rect width={72} height={66} rx={4} fill={color} />
        <Path d="M0 11h72" stroke={colors.silk} strokeWidth={0.8} opacity={0.7} />
        {!isEmpty && (
          <Path
            d="M9 25c6 0 10-10 7-9s-5 10 1 9q4-1 5-5q-1 6 4 4l3-4q-1 6 5 4m5 1c6-1 9-10 6-9s-4 10 2 9l4-5q-1 6 8 3M9 36q4-1 5-5q-1 6 4 4l3-4q-1 6 5 4l3-4q0 6 14 3"
            fill="none"
            stroke={colors.replyInk}
            strokeWidth={0.9}
            strokeLinecap="round"
          />
        )}
      </G>
    ))}
    <Rect x={12} y={68} width={96} height={46} rx={5} fill={colors.brassDark} />
    <Rect x={17} y={73} width={86} height={36} rx={3} fill={colors.paperShadow} opacity={0.55} />
    <Rect x={43} y={78} width={34} height={13} rx={2} fill={colors.paper} stroke={colors.brass} strokeWidth={2.4} />
    <Path d="M51 84.5h18" stroke={colors.paperLabel} strokeWidth={1.2} strokeDasharray="5 2 3 2 6" />
    <Circle cx={60} cy={100} r={5} fill={colors.brass} />
    <Circle cx={58.5} cy={98.5} r={1.7} fill={colors.brassLight} />
  </Svg>
);

export default CatalogueArt;
