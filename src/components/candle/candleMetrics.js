export const CANDLE_SIZE = { width: 112, height: 150 };

/** The top of the wax, where the wick begins. */
export const WICK_BASE = { x: 48, y: 52 };

const TOP_MARGIN = 6;
const COMPACT_HEIGHT = 84;

/** Places the candle beside the ribbon, above the part of the page that holds writing. */
export const getCandleFrame = (layout) => {
  const top = layout.insets.top + TOP_MARGIN;
  const height = layout.isCompact ? COMPACT_HEIGHT : Math.min(CANDLE_SIZE.height, layout.contentRect.top - top);
  const width = (height / CANDLE_SIZE.height) * CANDLE_SIZE.width;
  const claspEdgeOffset = (layout.isWide ? 196 : 136) * layout.objectScale;
  return { left: layout.isLeftHanded ? claspEdgeOffset : layout.width - claspEdgeOffset - width, top, width, height };
};
