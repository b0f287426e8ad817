import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import Engraving from './Engraving.js';
import SoftShadow from './SoftShadow.js';
import useArtGradients from './useArtGradients.js';

const PLATE
  = 'M0 -36H-34C-40 -36 -41 -43 -50 -41C-60 -39 -59 -29 -66 -25C-76 -20 -78 -8 -90 0C-78 8 -76 20 -66 25C-59 29 -60 39 -50 41C-41 43 -40 36 -34 36H0Z';
const SCROLLWORK
  = 'M-24 -16C-22 -27 -36 -29 -42 -28C-50 -36 -57 -27 -52 -24C-49 -23 -48 -26 -50 -27M-77 0C-71 -3 -69 -8 -67 -13';
const KEYHOLE = 'M-47.2 1a5 5 0 1 1 4.4 0l1.8 9h-8z';
const HINGE_TOPS = [-42, -13.5, 15];

const ClaspArt = ({ scale = 1 }) => {
  const { defs, fills } = useArtGradients(['brass', 'brassPlate', 'brassRecess']);
  return (
    <Svg width={98 * scale} height={102 * scale} viewBox="-98 -47 98 102">
      {defs}
      <SoftShadow path={PLATE} offsetX={1} />
      <Path d={PLATE} fill={fills.brassPlate} stroke="#6b4514" strokeWidth={0.9} />
      <Engraving path={PLATE} transform="translate(-4 0) scale(0.9 0.89)" />
      <Engraving path={SCROLLWORK} />
      <Engraving path={SCROLLWORK} transform="scale(1 -1)" />
      <Circle cx={-45} r={19} fill={fills.brassRecess} />
      <Circle cx={-45} r={16} fill={fills.brass} />
      <Path d={KEYHOLE} transform="translate(0.6 0.8)" fill="#fff1c0" />
      <Path d={KEYHOLE} fill="#1c1208" />
      <Rect x={-18} y={-40} width={20} height={81} rx={3} fill="#3d2406" fillOpacity={0.5} />
      {HINGE_TOPS.map((top) => (
        <G key={top}>
          <Rect x={-16} y={top} width={15} height={27} rx={4} fill={fills.brass} stroke="#5e3b10" strokeWidth={0.7} />
          <Rect x={-13} y={top + 3} width={2.2} height={21} rx={1} fill="#fff6d0" fillOpacity={0.7} />
        </G>
      ))}
    </Svg>
  );
};

export default memo(ClaspArt);
