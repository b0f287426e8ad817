import Svg from 'react-native-svg';

/** An Svg the size of `rect` that shows that region of its children's coordinate system. */
const CroppedSvg = ({ rect: { left, top, width, height }, children }) => (
  <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>{children}</Svg>
);

export default CroppedSvg;
