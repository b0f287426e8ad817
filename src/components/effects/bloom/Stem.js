import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import theme from '../../../styles/theme.js';
import CroppedSvg from '../../ink/CroppedSvg.js';

const GREENS = { stem: '#4a7038', light: '#93b565', dark: '#578646', outline: '#2c4a2c' };
const INK_BLEND_LENGTH = 70;

// These paths start at the stem and fit a square of LEAF_PATH_SIZE above and to the right of it.
const LEAF_PATH_SIZE = 40;
const UPPER_BLADE_PATH = 'M4-5C2-24 20-31 38-36Q20-22 4-5Z';
const LOWER_BLADE_PATH = 'M4-5C22-1 31-19 38-36Q20-22 4-5Z';
const VEIN_PATH = 'M0 0L4-5M10-20L11-12L20-11M17-25L18-19L26-18M25-29V-25L31-25';
const TENDRIL_PATH = 'M0 0C6-16 16-8 26-15S32-36 22-35S15-23 22-23S26-30 22-29';

const Leaf = ({ x, y, side, size, isTendril }) => {
  const scale = size / LEAF_PATH_SIZE;
  return (
    <G transform={`translate(${x} ${y}) scale(${side * scale} ${scale})`} stroke={GREENS.outline} strokeWidth={0.6}>
      {isTendril ? <Path d={TENDRIL_PATH} fill="none" stroke={GREENS.stem} strokeWidth={1.2} /> : (
        <>
          <Path d={UPPER_BLADE_PATH} fill={GREENS.light} />
          <Path d={LOWER_BLADE_PATH} fill={GREENS.dark} />
          <Path d={VEIN_PATH} fill="none" />
        </>
      )}
    </G>
  );
};

/** A stem from createStem, which has the colour of ink at its root. */
const Stem = ({ stem: { path, leaves, rect } }) => {
  const gradientId = useId();
  return (
    <CroppedSvg rect={rect}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={-INK_BLEND_LENGTH} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={theme.colors.userInk} />
          <Stop offset={1} stopColor={GREENS.stem} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
      {leaves.map((leaf, index) => <Leaf key={index} {...leaf} />)}
    </CroppedSvg>
  );
};

export default Stem;
