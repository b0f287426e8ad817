import { range } from 'es-toolkit';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import SoftShadow from './SoftShadow.js';
import useArtGradients from './useArtGradients.js';

const OUTLINE = 'M0 -4C-2 57.4 6 98.3 3 164L26 144L49 166C52 98.3 44 57.4 46 -4Z';
const STITCHING = 'M3.5 -4C1.5 57.4 9.5 98.3 6.6 160M42.5 -4C40.5 57.4 48.5 98.3 45.6 162';
const WEAVE = range(0, 144, 2).map((y) => `M${1 + y / 48} ${y}h44`).join('');
const STAR = 'M26 106Q27.2 114.8 36 116Q27.2 117.2 26 126Q24.8 117.2 16 116Q24.8 114.8 26 106';

const RibbonArt = ({ scale = 1 }) => {
  const { defs, fills } = useArtGradients(['silk', 'sheen']);
  return (
    <Svg width={68 * scale} height={182 * scale} viewBox="-6 -4 68 182">
      {defs}
      <SoftShadow path={OUTLINE} offsetX={4} />
      <Path d={OUTLINE} fill={fills.silk} />
      <Path d={OUTLINE} fill={fills.sheen} />
      <Path d={WEAVE} stroke="#40040c" strokeWidth={0.5} strokeOpacity={0.14} />
      <Path d={STITCHING} fill="none" stroke="#f0c070" strokeWidth={0.8} strokeOpacity={0.6} />
      <Path d={STAR} fill="#e9bd58" />
      <Circle cx={26} cy={98} r={1.4} fill="#ecc672" />
    </Svg>
  );
};

export default memo(RibbonArt);
