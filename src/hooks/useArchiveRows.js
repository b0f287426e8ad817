import { useMemo } from 'react';
import { buildArchiveRows, buildSearchRows } from '../rules/archive/archiveRows.js';
import { getMainColumnWidth } from '../rules/sidebarLayout.js';
import { readNewestItems } from '../services/archive/readArchive.js';
import useArchiveStore from '../stores/archiveStore.js';
import useSizeClass from './useSizeClass.js';

const COMPACT_GRID = { columnCount: 1, hasHero: false };
const REGULAR_GRID = { columnCount: 2, hasHero: true };
const MIN_REGULAR_GRID_WIDTH = 740;

/** Returns the loaded rows of the archive, or of the search results while there is a query. */
const useArchiveRows = () => {
  const revision = useArchiveStore((state) => state.revision);
  const results = useArchiveStore((state) => state.results);
  const itemLimit = useArchiveStore((state) => state.itemLimit);
  const listWidth = getMainColumnWidth(useSizeClass());
  const grid = listWidth < MIN_REGULAR_GRID_WIDTH ? COMPACT_GRID : REGULAR_GRID;
  const { rows } = useMemo(() => ({
    revision,
    rows: results ? buildSearchRows(results, itemLimit) : buildArchiveRows(readNewestItems(itemLimit), grid),
  }), [revision, results, itemLimit, grid]);
  return rows;
};

export default useArchiveRows;
