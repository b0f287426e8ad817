import { createStrokeEncoder } from './strokeTransfer.js';

const connectWorker = (onFailure) => {
  const worker = new Worker(new URL('./recogniser.worker.js', import.meta.url), { type: 'module' });
  const encodeStrokes = createStrokeEncoder();
  const pendingRequests = new Map();
  let requestCount = 0;

  worker.addEventListener('message', ({ data: { requestId, result, error } }) => {
    const { resolve, reject } = pendingRequests.get(requestId);
    if (error) {
      reject(Object.assign(new Error(error.message), { name: error.name }));
    } else {
      resolve(result);
    }
  });

  worker.addEventListener('error', (event) => {
    worker.terminate();
    onFailure();
    const error = new Error(`The recognition worker failed: ${event.message ?? 'its script did not load'}`);
    pendingRequests.forEach(({ reject }) => reject(error));
  });

  const recognise = async (strokes, { vocabulary, signal } = {}) => {
    requestCount += 1;
    const requestId = requestCount;
    const abortRequest = () => worker.postMessage({ type: 'abort', requestId });
    worker.postMessage({ type: 'recognise', requestId, page: encodeStrokes(strokes), vocabulary });
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }
    try {
      return await new Promise((resolve, reject) => {
        pendingRequests.set(requestId, { resolve, reject });
      });
    } finally {
      pendingRequests.delete(requestId);
      signal?.removeEventListener('abort', abortRequest);
    }
  };

  return { recognise };
};

/**
 * Runs the engine in a Web Worker, which starts on the first call and again after it fails.
 * @returns {import('../../../src/services/adapters.js').Recogniser}
 */
export const createWorkerRecogniser = () => {
  let connection = null;
  const recognise = (strokes, options) => {
    connection ??= connectWorker(() => {
      connection = null;
    });
    return connection.recognise(strokes, options);
  };
  return { recognise };
};
