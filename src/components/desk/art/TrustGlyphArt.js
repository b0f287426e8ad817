import { range } from 'es-toolkit';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { MAX_TRUST_LEVEL } from '../../../constants/limits.js';
import theme from '../../../styles/theme.js';
import SoftShadow from './SoftShadow.js';
import useArtGradients from './useArtGradients.js';

const DISC = 'M-33 0a33 33 0 1 0 66 0a33 33 0 1 0 -66 0Z';
const SEGMENT = 'M3.4 -24.8A25 25 0 0 1 8.5 -23.5';
const HALO_RADII = [19, 16.5, 14, 11.5];

const TrustGlyphArt = ({ level, scale = 1, discColor = theme.colors.nightMid }) => {
  const { defs, fills } = useArtGradients(['amber']);
  return (
    <Svg width={80 * scale} height={84 * scale} viewBox="-40 -40 80 84">
      {defs}
      <SoftShadow path={DISC} offsetX={0} offsetY={4} />
      <Path d={DISC} fill={discColor} />
      {range(MAX_TRUST_LEVEL).map((index) => (
        <Path
          key={index}
          d={SEGMENT}
          transform={`rotate(${(index * 360) / MAX_TRUST_LEVEL})`}
          fill="none"
          stroke={index < level ? theme.colors.amber : theme.colors.nightTrack}
          strokeWidth={3.8}
          strokeLinecap="round"
        />
      ))}
      {HALO_RADII.map((radius) => (
        <Circle key={radius} cy={2} r={radius} fill={theme.colors.amber} fillOpacity={0.045} />
      ))}
      <Path d="M1 -14C1 -7 8 -3 8 4A8 8 0 0 1 -8 4C-8 -3 -2 -6 1 -14Z" fill={fills.amber} />
      <Path d="M0 1C2 4 3.4 5 3.4 7.5A3.4 3.4 0 0 1 -3.4 7.5C-3.4 5 -1 4 0 1Z" fill="#8a4a08" />
    </Svg>
  );
};

export default memo(TrustGlyphArt);
