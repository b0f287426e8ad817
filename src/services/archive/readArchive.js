import { countPages, listMonthKeys, readMonthIndex } from '../storage/entryIndex.js';

export const readArchiveSize = () => ({ pageCount: countPages(), firstMonthKey: listMonthKeys()[0] });

/** Returns index items, newest first. It reads whole months, and only until it has `minItemCount` items. */
export const readNewestItems = (minItemCount) => {
  const items = [];
  const monthKeys = listMonthKeys();
  while (items.length < minItemCount && monthKeys.length > 0) {
    items.push(...[...readMonthIndex(monthKeys.pop())].reverse());
  }
  return items;
};
