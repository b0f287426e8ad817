import { useEffect, useState } from 'react';
import { readInk } from '../services/storage/inkStorage.js';

const NO_STROKES = [];

/** Loads an entry's strokes. `strokes` is empty while loading and when the file is damaged. */
const useInk = ({ id, strokeCount }) => {
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    readInk({ id, strokeCount }).then((strokes) => isCurrent && setLoaded({ id, strokes }));
    return () => {
      isCurrent = false;
    };
  }, [id, strokeCount]);

  const isLoading = loaded?.id !== id;
  return { isLoading, isDamaged: !isLoading && !loaded.strokes, strokes: (!isLoading && loaded.strokes) || NO_STROKES };
};

export default useInk;
