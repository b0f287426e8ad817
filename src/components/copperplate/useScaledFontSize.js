import { useWindowDimensions } from 'react-native';
import { DEFAULT_FONT_SIZE } from '../../copperplate/metrics.js';
import { clamp } from '../../utils/math.js';

const MAX_FONT_SCALE = 1.5;

/** Applies the OS font scale to `fontSize`. Script is never reduced, since its hairlines would vanish. */
const useScaledFontSize = (fontSize = DEFAULT_FONT_SIZE) => {
  const { fontScale } = useWindowDimensions();
  return fontSize * clamp(fontScale, 1, MAX_FONT_SCALE);
};

export default useScaledFontSize;
