import { MAX_PNG_BYTES, MAX_PNG_SIDE_PIXELS } from '../src/constants/limits.js';

// Every message is a constant, so that no response can echo a request or a model's output.
export const ERRORS = {
  invalid_request: { statusCode: 400, message: 'The request is not JSON that matches the schema.' },
  invalid_png: { statusCode: 400, message: '`png` is not a PNG image.' },
  not_found: { statusCode: 404, message: 'No such endpoint.' },
  body_too_large: { statusCode: 413, message: 'The request body is too large.' },
  png_too_large: { statusCode: 413, message: `\`png\` exceeds ${MAX_PNG_BYTES} bytes or ${MAX_PNG_SIDE_PIXELS} pixels a side.` },
  context_exceeded: { statusCode: 413, message: 'The page does not fit in the model\'s context window.' },
  declined: { statusCode: 422, message: 'The model declined to answer.' },
  install_limit: { statusCode: 429, message: 'This install has reached its daily limit.' },
  internal_error: { statusCode: 500, message: 'The server failed unexpectedly.' },
  empty_output: { statusCode: 502, message: 'The model returned no reply text.' },
  truncated_output: { statusCode: 502, message: 'The model stopped before the end of the reply text.' },
  invalid_output: { statusCode: 502, message: 'The model returned reply text that cannot be used.' },
  // Not 429: the app opens its paywall on 429, and a subscription would not lift this limit.
  address_limit: { statusCode: 503, message: 'This network address has reached its hourly limit.' },
  overloaded: { statusCode: 503, message: 'The model\'s queue is full.' },
  model_unavailable: { statusCode: 503, message: 'The model is unavailable.' },
  model_timeout: { statusCode: 503, message: 'The model did not answer in time.' },
  database_unavailable: { statusCode: 503, message: 'The database is unavailable.' },
};

export class ApiError extends Error {
  /** `code` is a key of ERRORS. `options.cause` is the underlying error, if any. */
  constructor(code, options) {
    super(ERRORS[code].message, options);
    this.code = code;
    this.statusCode = ERRORS[code].statusCode;
  }
}

/** Converts any thrown value, Fastify's own errors included, to an ApiError. */
export const convertToApiError = (error) => {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError('body_too_large', { cause: error });
  }
  const isClientError = error.statusCode >= 400 && error.statusCode < 500;
  return new ApiError(isClientError ? 'invalid_request' : 'internal_error', { cause: error });
};

export const createErrorBody = ({ code, message, cause }) => ({
  error: code,
  message,
  field: cause?.validation?.[0].instancePath,
});
