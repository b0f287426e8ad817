import { sumBy } from 'es-toolkit';
import { useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import useArchiveRows from '../../hooks/useArchiveRows.js';
import useArchiveStore from '../../stores/archiveStore.js';
import theme from '../../styles/theme.js';
import Gradient from '../ui/Gradient.js';
import ArchiveEmptyState from './ArchiveEmptyState.js';
import ArchiveRow from './ArchiveRow.js';

const FADE_COLORS = [`${theme.colors.night}00`, theme.colors.night];
const FADE_HEIGHT = 48;

// In screens of rows. Each keystroke replaces the whole window, so a search keeps it small.
const WINDOW_SIZE = 9;
const SEARCH_WINDOW_SIZE = 2;
const FIRST_RENDER_ROW_COUNT = 4;

const renderRow = ({ item, index }) => <ArchiveRow row={item} rowIndex={index} />;

const ArchiveList = ({ header, contentContainerStyle }) => {
  const listRef = useRef(null);
  const rows = useArchiveRows();
  const query = useArchiveStore((state) => state.query);
  const loadMoreItems = useArchiveStore((state) => state.loadMoreItems);
  const hasQuery = query !== '';
  // Starting or ending a search remounts every row, so only the first rows are rendered synchronously.
  const isModeChanging = useDeferredValue(hasQuery) !== hasQuery;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      <FlatList
        ref={listRef}
        data={isModeChanging ? rows.slice(0, FIRST_RENDER_ROW_COUNT) : rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={ArchiveEmptyState}
        onEndReached={() => loadMoreItems(sumBy(rows, ({ items }) => items.length))}
        initialNumToRender={FIRST_RENDER_ROW_COUNT}
        maxToRenderPerBatch={3}
        windowSize={hasQuery ? SEARCH_WINDOW_SIZE : WINDOW_SIZE}
        // On Android, clipping detaches the focused search field in the header.
        removeClippedSubviews={false}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentContainerStyle, styles.content, !header && styles.contentBelowSearch]}
        testID="archive-list"
      />
      <Gradient colors={FADE_COLORS} style={styles.fade} />
    </>
  );
};

const styles = StyleSheet.create({
  // The first day heading brings its own top padding.
  header: { marginBottom: -28 },
  content: { paddingBottom: FADE_HEIGHT },
  contentBelowSearch: { paddingTop: 0 },
  fade: { position: 'relative', height: FADE_HEIGHT, marginTop: -FADE_HEIGHT },
});

export default ArchiveList;
