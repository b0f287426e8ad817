import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { getSparklePath } from '../../../animation/stars/skyPaths.js';
import theme from '../../../styles/theme.js';
import useArtGradients from '../../desk/art/useArtGradients.js';
import { getCirclePath } from '../../../utils/circlePath.js';

// One vine runs along the top edge from the top left corner. The other seven are its reflections.
const VINE = 'M22 22C40 14 62 18 64 32C65 43 50 46 48 37C47 32 53 30 55 34M52 20C72 14 84 34 104 26C114 22 110 14 104 17'
  + 'M92 28C112 34 128 18 152 22';
const LEAVES = `M70 23q12 4 12 18q-12 -4 -12 -18ZM120 27q11 0 16 10q-12 1 -16 -10ZM150 22q9 -6 20 0q-10 6 -20 0Z${getCirclePath(180, 22, 1.8)}`;
const CORNER_LEAF = 'M22 22Q44 26 48 48Q26 44 22 22Z';
const TRANSPOSE = 'matrix(0 1 1 0 0 0)';
const FULL_SCALE_WIDTH = 560;

const GildedFrame = ({ width, height }) => {
  const { defs, fills } = useArtGradients(['brass']);
  const scale = Math.min(1, width / FULL_SCALE_WIDTH);
  const corners = [[0, 0, 1, 1], [width, 0, -1, 1], [0, height, 1, -1], [width, height, -1, -1]];
  const vine = (
    <>
      <Path d={VINE} fill="none" stroke={theme.colors.brass} strokeWidth={1.3} strokeLinecap="round" />
      <Path d={LEAVES} fill={theme.colors.brass} />
    </>
  );
  return (
    <Svg width={width} height={height}>
      {defs}
      <Rect x={2} y={2} width={width - 4} height={height - 4} fill="none" stroke={fills.brass} strokeWidth={3.5} />
      <Rect x={8} y={8} width={width - 16} height={height - 16} fill="none" stroke={fills.brass} strokeWidth={0.8} />
      {corners.map(([x, y, signX, signY], index) => (
        <G key={index} transform={`translate(${x} ${y}) scale(${signX * scale} ${signY * scale})`}>
          {vine}
          <G transform={TRANSPOSE}>{vine}</G>
          <Path d={CORNER_LEAF} fill={fills.brass} />
        </G>
      ))}
      {[24, height - 24].map((y) => <Path key={y} d={getSparklePath(width / 2, y, 11)} fill={theme.colors.brass} />)}
    </Svg>
  );
};

export default memo(GildedFrame);
