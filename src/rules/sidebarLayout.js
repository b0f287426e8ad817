export const SIDEBAR_WIDTH = 368;

/** Returns the horizontal padding of SidebarLayout's content. The argument is the result of useSizeClass. */
export const getContentPadding = ({ isWide, isCompact }) => {
  const paddingRight = isCompact ? 16 : 40;
  return { paddingLeft: isWide ? 24 : paddingRight, paddingRight };
};

/** Returns the width of SidebarLayout's main column, padding included. */
export const getMainColumnWidth = ({ width, isWide }) => (isWide ? width - SIDEBAR_WIDTH : width);
