import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useRef } from 'react';
import useChapterStore from '../../stores/chapterStore.js';

const SAVE_DELAY_MS = 400;
const SCROLL_MARGIN = 16;

// The item that crosses this distance from the top of the viewport is the current one.
const ANCHOR_OFFSET = 48;

/**
 * Saves and restores the reader's position as an item index, which unlike an offset is valid at any width.
 * Each item reports its layout through `handleItemLayout`.
 */
const useScrollPosition = (chapterNo, initialIndex = 0) => {
  const saveScrollIndex = useChapterStore((state) => state.saveScrollIndex);
  const scrollViewRef = useRef(null);
  const itemOffsets = useRef([]);
  const pendingScroll = useRef(initialIndex > 0 ? { index: initialIndex, animated: false } : null);

  const saveAfterDelay = useMemo(() => debounce(saveScrollIndex, SAVE_DELAY_MS), [saveScrollIndex]);
  useEffect(() => () => saveAfterDelay.flush(), [saveAfterDelay]);

  const handleItemLayout = (index, event) => {
    const { y } = event.nativeEvent.layout;
    itemOffsets.current[index] = y;
    if (pendingScroll.current?.index === index) {
      scrollViewRef.current?.scrollTo({ y: y - SCROLL_MARGIN, animated: pendingScroll.current.animated });
      pendingScroll.current = null;
    }
  };

  const handleScroll = (event) => {
    const anchorY = event.nativeEvent.contentOffset.y + ANCHOR_OFFSET;
    saveAfterDelay(chapterNo, Math.max(0, itemOffsets.current.findLastIndex((offset) => offset <= anchorY)));
  };

  const scrollOnNextLayout = (index) => {
    pendingScroll.current = { index, animated: true };
  };

  const scrollToTop = () => {
    saveAfterDelay.cancel();
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  };

  return { scrollViewRef, handleItemLayout, handleScroll, scrollOnNextLayout, scrollToTop };
};

export default useScrollPosition;
