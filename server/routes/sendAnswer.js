import { PassThrough } from 'node:stream';
import { noop } from 'es-toolkit';
import { NDJSON_CONTENT_TYPE } from '../../src/api/schemas.js';
import { convertToApiError, createErrorBody } from '../errors.js';
import { logApiError } from '../logging.js';

/** The response starts with the first line, so that an earlier error can still set the status code. */
const createLineWriter = (reply) => {
  let stream = null;
  const writeLine = (value) => {
    if (stream === null) {
      stream = new PassThrough();
      // X-Accel-Buffering stops nginx from buffering the stream.
      reply.type(`${NDJSON_CONTENT_TYPE}; charset=utf-8`).header('X-Accel-Buffering', 'no').send(stream);
    }
    stream.write(`${JSON.stringify(value)}\n`);
  };
  const writeLastLine = (value) => {
    writeLine(value);
    stream.end();
  };
  return { writeLine, writeLastLine, hasStarted: () => stream !== null };
};

/**
 * Sends the result of `produceAnswer({ signal, onDelta })` as JSON, or as NDJSON if the request accepts it.
 * `signal` aborts when the client disconnects.
 */
export const sendAnswer = async (request, reply, produceAnswer) => {
  const isStreaming = request.headers.accept?.toLowerCase().includes(NDJSON_CONTENT_TYPE);
  const lineWriter = createLineWriter(reply);
  const onDelta = isStreaming ? (delta) => lineWriter.writeLine({ delta }) : noop;
  const disconnection = new AbortController();
  reply.raw.once('close', () => disconnection.abort());

  try {
    const answer = await produceAnswer({ signal: disconnection.signal, onDelta });
    if (isStreaming) {
      lineWriter.writeLastLine(answer);
    } else {
      reply.send(answer);
    }
  } catch (error) {
    if (disconnection.signal.aborted) {
      request.log.info({ route: request.routeOptions.url }, 'client disconnected');
    } else if (lineWriter.hasStarted()) {
      const apiError = convertToApiError(error);
      logApiError(request.log, apiError);
      lineWriter.writeLastLine(createErrorBody(apiError));
    } else {
      throw error;
    }
  }
  return reply;
};
