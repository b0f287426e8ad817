// A fold is the line through page point (x, y), tilted by `angle` radians. In fold coordinates that line is the
// y axis, and the lifted part of the sheet has positive x.

export const getFoldToPageTransform = ({ x, y, angle }) => {
  'worklet';
  return [{ translateX: x }, { translateY: y }, { rotate: `${angle}rad` }];
};

export const getPageToFoldTransform = ({ x, y, angle }) => {
  'worklet';
  return [{ rotate: `${-angle}rad` }, { translateX: -x }, { translateY: -y }];
};
