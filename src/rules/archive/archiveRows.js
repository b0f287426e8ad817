import { chunk, groupBy } from 'es-toolkit';

/**
 * Lays index items out as rows of {key, items, localDate, isFirstOfDay, variant}, keeping their order.
 * `variant` is 'hero' for the first item if `hasHero`, 'wide' for any other single card, and 'paired' for two.
 */
export const buildArchiveRows = (items, { columnCount, hasHero }) =>
  Object.values(groupBy(items, ({ localDate }) => localDate)).flatMap((dayItems, dayIndex) => {
    const isHeroDay = hasHero && dayIndex === 0;
    const itemGroups = isHeroDay
      ? [[dayItems[0]], ...chunk(dayItems.slice(1), columnCount)]
      : chunk(dayItems, columnCount);
    return itemGroups.map((rowItems, rowIndex) => {
      const singleCardVariant = isHeroDay && rowIndex === 0 ? 'hero' : 'wide';
      return {
        key: rowItems[0].id,
        items: rowItems,
        localDate: rowItems[0].localDate,
        isFirstOfDay: rowIndex === 0,
        variant: rowItems.length > 1 ? 'paired' : singleCardVariant,
      };
    });
  });

/** Near matches follow all exact ones, so that they never bury them. One card a row leaves room for the excerpt. */
export const buildSearchRows = ({ exactItems, nearItems }, itemLimit) => {
  const options = { columnCount: 1, hasHero: false };
  const exactRows = buildArchiveRows(exactItems.slice(0, itemLimit), options);
  const nearRows = buildArchiveRows(nearItems.slice(0, itemLimit - exactRows.length), options);
  // Positional keys let a keystroke update the mounted cards, which is cheaper than replacing them.
  return [...exactRows, ...nearRows]
    .map((row, index) => ({ ...row, key: String(index), isFirstNearMatch: index === exactRows.length }));
};
