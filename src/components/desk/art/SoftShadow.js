import { G, Path } from 'react-native-svg';
import theme from '../../../styles/theme.js';

const SPREADS = [0, 1.5, 3.5, 6, 9, 12];

/** A blurred shadow made of widening translucent copies of `path`, since native SVG filters are slow or missing. */
const SoftShadow = ({ path, offsetX = 2, offsetY = 5, lineWidth = 0 }) => (
  <G transform={`translate(${offsetX} ${offsetY})`}>
    {SPREADS.map((spread) => (
      <Path
        key={spread}
        d={path}
        fill={lineWidth ? 'none' : theme.colors.paperShadow}
        fillOpacity={0.045}
        stroke={theme.colors.paperShadow}
        strokeOpacity={0.045 - spread * 0.0022}
        strokeWidth={lineWidth + spread}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    ))}
  </G>
);

export default SoftShadow;
