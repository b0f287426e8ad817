// A log line is built from the fields below only. URLs hold install ids, and error messages can quote diary text.

const getRootCause = (error) => (error.cause instanceof Error ? getRootCause(error.cause) : error);

const getStackFrames = (error) => error.stack.split('\n').slice(error.message.split('\n').length);

export const logResponse = (request, reply) => {
  const { method, routeOptions } = request;
  request.log.info(
    { method, route: routeOptions.url, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
    'request completed',
  );
};

export const logApiError = (log, apiError) => {
  const cause = getRootCause(apiError);
  // The OpenAI SDK copies `code` from the model server's response body, which it keeps in `error`.
  const causeCode = 'error' in cause ? cause.status : cause.code;
  const fields = { code: apiError.code, causeType: cause.constructor.name, causeCode };
  if (apiError.code === 'internal_error') {
    log.error({ ...fields, stackFrames: getStackFrames(cause) }, apiError.message);
  } else {
    log.warn(fields, apiError.message);
  }
};
