import { useId } from 'react';
import Svg, { ClipPath, Defs, G, Image, Path } from 'react-native-svg';
import paperImage from '../../assets/images/paper.jpg';

/** Draws the `region` of a `geometry`-sized sheet of paper with `children` on it, clipped to `outlinePath`. */
const SheetPaper = ({ geometry, region, outlinePath, children }) => {
  const clipId = useId();
  const { left, top, width, height } = region;
  return (
    <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
      <Defs>
        <ClipPath id={clipId}><Path d={outlinePath} clipRule="evenodd" /></ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} clipRule="evenodd">
        <Image href={paperImage} width={geometry.width} height={geometry.height} preserveAspectRatio="none" />
        {children}
      </G>
    </Svg>
  );
};

export default SheetPaper;
