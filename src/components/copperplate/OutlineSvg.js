import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { getOutlineFrame } from '../../copperplate/outlinePath.js';

/** An Svg just large enough for the outlines of `letters`. Its children use the layout's coordinates. */
const OutlineSvg = ({ letters, children }) => {
  const frame = getOutlineFrame(letters);
  if (!frame) {
    return null;
  }
  const { left, top, width, height } = frame;
  return (
    <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`} style={[styles.svg, { left, top }]}>
      {children}
    </Svg>
  );
};

const styles = StyleSheet.create({
  svg: { position: 'absolute' },
});

export default OutlineSvg;
