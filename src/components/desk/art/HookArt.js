import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import Engraving from './Engraving.js';
import SoftShadow from './SoftShadow.js';
import useArtGradients from './useArtGradients.js';

const PLATE
  = 'M0 -46C4 -39 13 -39 13 -29C13 -22 9 -20 12 -13C19 -6 19 6 12 13C9 20 13 22 13 29C13 39 4 39 0 46C-4 39 -13 39 -13 29C-13 22 -9 20 -12 13C-19 6 -19 -6 -12 -13C-9 -20 -13 -22 -13 -29C-13 -39 -4 -39 0 -46Z';
const ARM = 'M0 0C-16 -8 -25 2 -24 20C-23 42 -29 54 -43 54C-59 54 -65 38 -57 22';
const ARM_LAYERS = [
  { color: '#5e3b10', width: 9.5, offset: 0 },
  { color: '#ad7f32', width: 7.4, offset: -0.45 },
  { color: '#dfba66', width: 4, offset: -1.1 },
  { color: '#fff6d0', width: 1.3, offset: -1.65 },
];
const STUDS = [
  { cx: 0, cy: -28, r: 3.2 },
  { cx: 0, cy: 28, r: 3.2 },
  { cx: -56.5, cy: 20, r: 7 },
  { cx: 0, cy: 0, r: 9 },
];

const HookArt = ({ scale = 1 }) => {
  const { defs, fills } = useArtGradients(['brass', 'stud']);
  return (
    <Svg width={96 * scale} height={122 * scale} viewBox="-70 -50 96 122">
      {defs}
      <SoftShadow path={PLATE} offsetX={1} offsetY={3} />
      <Path d={PLATE} fill={fills.brass} stroke="#6b4514" strokeWidth={0.8} />
      <Engraving path={PLATE} transform="scale(0.74 0.86)" />
      <SoftShadow path={ARM} offsetX={3} offsetY={6} lineWidth={5} />
      {ARM_LAYERS.map(({ color, width, offset }) => (
        <Path
          key={color}
          d={ARM}
          transform={`translate(${offset} ${offset})`}
          fill="none"
          stroke={color}
          strokeWidth={width}
        />
      ))}
      {STUDS.map((stud) => (
        <G key={stud.cy}>
          <Circle cx={stud.cx + 0.5} cy={stud.cy + 0.9} r={stud.r + 0.6} fill="#3d2406" fillOpacity={0.55} />
          <Circle {...stud} fill={fills.stud} />
        </G>
      ))}
    </Svg>
  );
};

export default memo(HookArt);
