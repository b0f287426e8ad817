/** Returns `summary` without the sentences for which `predicate` is true. */
export const removeSentences = (summary, predicate) =>
  summary
    .split(/(?<=[.!?;])\s+|\n+/)
    .filter((sentence) => !predicate(sentence))
    .join(' ');
