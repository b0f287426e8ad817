import { range } from 'es-toolkit';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getCentredRect, getRectCentre } from '../../../animation/effects/placement.js';
import { createRandom } from '../../../animation/effects/random.js';
import theme from '../../../styles/theme.js';
import RadialGlow from '../../ui/RadialGlow.js';

const TRAILS_PER_LAYER = 70;
const TRAIL_RADIANS = 0.2;
const LAYERS = [[theme.colors.textLocked, 0.12], [theme.colors.text, 0.24], [theme.colors.brass, 0.28]];

const buildTrailsPath = (centre, maxRadius, seed) => {
  const random = createRandom(seed);
  return range(TRAILS_PER_LAYER).map(() => {
    const radius = maxRadius * Math.sqrt(random(0.05, 1));
    const startAngle = random(0, 2 * Math.PI);
    const formatPoint = (angle) => `${centre.x + radius * Math.cos(angle)} ${centre.y + radius * Math.sin(angle)}`;
    return `M${formatPoint(startAngle)}A${radius} ${radius} 0 0 1 ${formatPoint(startAngle + TRAIL_RADIANS)}`;
  }).join('');
};

const StarTrails = ({ layout: { width, height }, bookRect }) => {
  const centre = getRectCentre(bookRect);
  const maxRadius = 0.6 * Math.hypot(width, height);
  return (
    <>
      <Svg width={width} height={height}>
        {LAYERS.map(([color, opacity]) => (
          <Path key={color} d={buildTrailsPath(centre, maxRadius, color)} fill="none" stroke={color} strokeOpacity={opacity} />
        ))}
      </Svg>
      <RadialGlow
        color={theme.colors.amber}
        opacity={0.75}
        style={getCentredRect(centre, 1.9 * bookRect.width, 3 * bookRect.height)}
      />
    </>
  );
};

export default memo(StarTrails);
