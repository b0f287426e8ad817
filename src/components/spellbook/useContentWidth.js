import useSizeClass from '../../hooks/useSizeClass.js';
import { getContentPadding, getMainColumnWidth } from '../../rules/sidebarLayout.js';

const useContentWidth = () => {
  const sizeClass = useSizeClass();
  const { paddingLeft, paddingRight } = getContentPadding(sizeClass);
  return getMainColumnWidth(sizeClass) - paddingLeft - paddingRight;
};

export default useContentWidth;
