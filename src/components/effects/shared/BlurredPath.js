import { G, Path } from 'react-native-svg';

/** SVG elements that approximate a blur by stroking `path` once for each of `layers`, a list of [width, opacity]. */
const BlurredPath = ({ path, paint, layers }) => (
  <G fill="none" stroke={paint} strokeLinecap="round" strokeLinejoin="round">
    {layers.map(([width, opacity]) => <Path key={width} d={path} strokeWidth={width} strokeOpacity={opacity} />)}
  </G>
);

export default BlurredPath;
