import { useEffect, useState } from 'react';

/** Returns true from `delayMs` after mount onwards. */
const useHasElapsed = (delayMs) => {
  const [hasElapsed, setHasElapsed] = useState(delayMs === 0);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
};

export default useHasElapsed;
