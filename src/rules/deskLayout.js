const REGULAR = { objectScale: 1, margin: 26, fontSize: 48, toolSide: 172, claspSide: 144, top: 124, bottom: 140 };
const NARROW = { objectScale: 1, margin: 22, fontSize: 42, toolSide: 122, claspSide: 112, top: 168, bottom: 190 };
const COMPACT = { objectScale: 0.66, margin: 14, fontSize: 34, toolSide: 28, claspSide: 66, top: 128, bottom: 216 };

/** Returns the measurements of the diary screen. `contentRect` is the part of the paper that no desk object covers. */
export const getDeskLayout = ({ width, height, isWide, isCompact, insets, isLeftHanded }) => {
  const metrics = (isWide && REGULAR) || (isCompact ? COMPACT : NARROW);
  const top = insets.top + metrics.top;
  return {
    width,
    height,
    insets,
    isWide,
    isCompact,
    isLeftHanded,
    toolEdge: isLeftHanded ? 'right' : 'left',
    claspEdge: isLeftHanded ? 'left' : 'right',
    objectScale: metrics.objectScale,
    margin: metrics.margin,
    fontSize: metrics.fontSize,
    contentRect: {
      left: isLeftHanded ? metrics.claspSide : metrics.toolSide,
      top,
      width: width - metrics.toolSide - metrics.claspSide,
      height: height - top - metrics.bottom - insets.bottom,
    },
  };
};
