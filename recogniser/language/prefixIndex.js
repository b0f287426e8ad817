/** Returns the first index in start..end whose word has a character code of at least `code` at `depth`. */
const findLowerBound = (words, { start, end, depth }, code) => {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (depth < words[middle].length && words[middle].charCodeAt(depth) >= code) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
};

/**
 * Creates a trie-like index that needs no nodes: a prefix is the range {start, end, depth} of the words that share it.
 * Words must be added in code unit order.
 */
export const createPrefixIndex = () => {
  const words = [];
  const cumulativeWeights = [0];

  const addWord = (word, weight) => {
    cumulativeWeights.push(cumulativeWeights[words.length] + weight);
    words.push(word);
  };

  const getEmptyPrefix = () => ({ start: 0, end: words.length, depth: 0 });

  const extendPrefix = (prefix, character) => ({
    start: findLowerBound(words, prefix, character.charCodeAt(0)),
    end: findLowerBound(words, prefix, character.charCodeAt(0) + 1),
    depth: prefix.depth + 1,
  });

  const getPrefixWeight = ({ start, end }) => cumulativeWeights[end] - cumulativeWeights[start];

  const getExactWeight = ({ start, end, depth }) => (
    start < end && words[start].length === depth ? getPrefixWeight({ start, end: start + 1 }) : 0
  );

  const getWordWeight = (word) => getExactWeight([...word].reduce(extendPrefix, getEmptyPrefix()));

  return { addWord, getEmptyPrefix, extendPrefix, getPrefixWeight, getExactWeight, getWordWeight };
};
