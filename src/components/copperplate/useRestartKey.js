import { useState } from 'react';

/** Returns a key that changes whenever `text` changes other than by extending an incomplete earlier `text`. */
const useRestartKey = (text, isTextComplete) => {
  const [previous, setPrevious] = useState({ text, isTextComplete, key: 0 });
  if (text === previous.text && isTextComplete === previous.isTextComplete) {
    return previous.key;
  }
  // The complete text may lack the trailing whitespace of the last streamed chunk.
  const isExtension = !previous.isTextComplete && text.startsWith(previous.text.trimEnd());
  const key = isExtension || text === previous.text ? previous.key : previous.key + 1;
  setPrevious({ text, isTextComplete, key });
  return key;
};

export default useRestartKey;
