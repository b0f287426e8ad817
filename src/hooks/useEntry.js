import { isEqual } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { events } from '../services/events.js';
import { readEntry } from '../services/storage/entryStorage.js';

/** Returns the stored entry, or null when it is missing or damaged, and follows changes to it. */
const useEntry = (entryId) => {
  const [revision, setRevision] = useState(0);
  const { entry } = useMemo(() => ({ revision, entry: readEntry(entryId) }), [entryId, revision]);

  useEffect(() => {
    const reloadIfChanged = () => {
      if (!isEqual(entry, readEntry(entryId))) {
        setRevision((previous) => previous + 1);
      }
    };
    reloadIfChanged();
    return events.on('storageChanged', reloadIfChanged);
  }, [entry, entryId]);

  return entry;
};

export default useEntry;
