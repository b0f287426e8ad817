import PQueue from 'p-queue';

const queue = new PQueue({ concurrency: 1 });

/** Serialises the flows that span files and records, so that a seal never interleaves with an erasure. */
export const runWithStorageLock = (task) => queue.add(task);
