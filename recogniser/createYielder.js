const TIME_SLICE_MS = 5;

/**
 * Returns an async function to await between steps of work. It yields to the event loop once TIME_SLICE_MS has
 * passed, so that pen events are not delayed, and throws an AbortError if `signal` is aborted.
 */
export const createYielder = (signal) => {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    // React Native's AbortSignal has no throwIfAborted.
    if (signal?.aborted) {
      throw Object.assign(new Error('Recognition was aborted by its signal'), { name: 'AbortError' });
    }
  };
};
