import { getMatchQuality, listSearchTerms, MATCH_QUALITY } from './searchTerms.js';

/** An append-only inverted index. Results are listed in insertion order, so nothing is scored or sorted. */
export const createSearchIndex = () => {
  const items = [];
  const itemIndexesByTerm = new Map();

  const addItem = (item, text) => {
    for (const term of listSearchTerms(text)) {
      if (!itemIndexesByTerm.has(term)) {
        itemIndexesByTerm.set(term, []);
      }
      itemIndexesByTerm.get(term).push(items.length);
    }
    items.push(item);
  };

  /** Returns each item's best MATCH_QUALITY for `queryTerm`. */
  const getItemQualities = (queryTerm) => {
    const qualities = new Uint8Array(items.length);
    itemIndexesByTerm.forEach((itemIndexes, term) => {
      const quality = getMatchQuality(queryTerm, term);
      if (quality !== MATCH_QUALITY.none) {
        for (const itemIndex of itemIndexes) {
          qualities[itemIndex] = Math.max(qualities[itemIndex], quality);
        }
      }
    });
    return qualities;
  };

  /** An item must match every term of `query`, and its worst term decides which list it is in. */
  const findItems = (query) => {
    const [qualities = [], ...otherTermQualities] = listSearchTerms(query).map(getItemQualities);
    for (const termQualities of otherTermQualities) {
      termQualities.forEach((quality, itemIndex) => {
        qualities[itemIndex] = Math.min(qualities[itemIndex], quality);
      });
    }
    return {
      exactItems: items.filter((_item, itemIndex) => qualities[itemIndex] === MATCH_QUALITY.exact),
      nearItems: items.filter((_item, itemIndex) => qualities[itemIndex] === MATCH_QUALITY.near),
    };
  };

  return { addItem, findItems };
};
