import Svg from 'react-native-svg';

/** An Svg the size of `rect`, times `scale`, that shows that region of its children's coordinate system. */
const CroppedSvg = ({ rect: { left, top, width, height }, scale = 1, ...svgProps }) => (
  <Svg {...svgProps} width={width * scale} height={height * scale} viewBox={`${left} ${top} ${width} ${height}`} />
);

export default CroppedSvg;
