import { useWindowDimensions } from 'react-native';
import theme from '../styles/theme.js';

/** Classifies the window by width, so that split screen is treated like a device of that width. */
const useSizeClass = () => {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isCompact: width < theme.layout.regularMinWidth,
    isWide: width >= theme.layout.wideMinWidth,
  };
};

export default useSizeClass;
