import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import SoftShadow from './SoftShadow.js';
import useArtGradients from './useArtGradients.js';

const OUTLINE
  = 'M38.1 0L38.9 5.5L39.9 11.4L39.3 17.5L36.2 22.6L31.4 26.3L26.4 29.4L21.9 32.4L17.2 35.3L12.1 37.4L6.8 38.4L1.4 38.8L-4.1 38.6L-9.4 37.7L-14.6 36L-19.3 33.4L-23.8 30.4L-28.6 27.6L-33.6 24.4L-38 20.2L-40.7 14.8L-41.7 8.9L-41.7 2.9L-41.5 -2.9L-40.6 -8.6L-38.9 -14.1L-36.4 -19.3L-33 -24L-28.8 -27.8L-24.2 -30.9L-19.4 -33.6L-14.8 -36.6L-10.1 -40.5L-4.6 -43.7L1.6 -44.6L7.8 -43.9L13.7 -42.2L19.2 -39.3L23.8 -35.3L27.7 -30.7L31.9 -26.8L36.5 -22.8L39.7 -17.7L40.1 -11.5L38.9 -5.5Z';
const MONOGRAM = 'M-15 -11.5H-3V-10L-6 -9.5L1.5 9L8.5 -9.5L5 -10V-11.5H15V-10L11 -9.5L0.8 16.5H-1L-12 -9.5L-15 -10Z';

const WaxSealArt = ({ scale = 1 }) => {
  const { defs, fills } = useArtGradients(['wax', 'waxRecess']);
  return (
    <Svg width={100 * scale} height={100 * scale} viewBox="-50 -48 100 100">
      {defs}
      <SoftShadow path={OUTLINE} />
      <Path
        d={OUTLINE}
        fill={fills.wax}
        stroke="#4d070d"
        strokeWidth={1.4}
        strokeOpacity={0.4}
        strokeLinejoin="round"
      />
      <Circle r={31.5} fill={fills.waxRecess} />
      <Circle r={28.5} fill="#931a20" />
      <Circle
        r={25}
        fill="none"
        stroke="#cf5048"
        strokeWidth={1.8}
        strokeDasharray="0.01 4.9"
        strokeLinecap="round"
      />
      <Path d={MONOGRAM} transform="translate(1 1.2)" fill="#4d070d" />
      <Path d={MONOGRAM} fill="#ee8570" />
      <Path
        d="M-32 -15A35 35 0 0 1 -13 -33"
        fill="none"
        stroke="#ffd9c8"
        strokeWidth={2}
        strokeOpacity={0.55}
        strokeLinecap="round"
      />
    </Svg>
  );
};

export default memo(WaxSealArt);
