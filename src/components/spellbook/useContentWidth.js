import useSizeClass from '../../hooks/useSizeClass.js';

// The horizontal space that SidebarLayout's sidebar and padding take in each size class.
const LAYOUT_INSETS = { wide: 432, regular: 80, compact: 32 };

const useContentWidth = () => {
  const { width, isWide, isCompact } = useSizeClass();
  if (isWide) {
    return width - LAYOUT_INSETS.wide;
  }
  return width - (isCompact ? LAYOUT_INSETS.compact : LAYOUT_INSETS.regular);
};

export default useContentWidth;
