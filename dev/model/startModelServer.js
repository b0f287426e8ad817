import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

const LISTEN_BACKLOG = 2048;

const sendJson = (response, statusCode, body) => {
  response.writeHead(statusCode, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
};

const createCompletionWriter = (response, model) => {
  const writeChunk = (delta, finishReason) => {
    if (!response.headersSent) {
      response.writeHead(200, { 'Content-Type': 'text/event-stream' });
    }
    const chunk = { object: 'chat.completion.chunk', model, choices: [{ index: 0, delta, finish_reason: finishReason }] };
    response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  };
  return {
    response,
    writeContent: (content) => writeChunk({ content }, null),
    endStream: (finishReason = 'stop') => {
      writeChunk({}, finishReason);
      response.end('data: [DONE]\n\n');
    },
    sendError: (statusCode, error) => sendJson(response, statusCode, { error }),
  };
};

/**
 * Starts an OpenAI-compatible streaming server on loopback. `handleCompletion(body, writer)` answers each
 * chat completion through `writer.writeContent`, `endStream` or `sendError`.
 */
export const startModelServer = async (handleCompletion, { port = 0 } = {}) => {
  const routeRequest = async (request, response) => {
    if (request.url === '/v1/chat/completions') {
      const body = await readJson(request);
      await handleCompletion(body, createCompletionWriter(response, body.model));
    } else if (request.url === '/v1/models') {
      sendJson(response, 200, { object: 'list', data: [{ id: 'scripted', object: 'model' }] });
    } else {
      sendJson(response, 404, { error: { message: 'No such endpoint.' } });
    }
  };

  const server = createServer((request, response) => {
    routeRequest(request, response).catch((error) => response.destroy(error));
  });
  await once(server.listen({ port, host: '127.0.0.1', backlog: LISTEN_BACKLOG }), 'listening');

  const close = async () => {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  };
  return { url: `http://127.0.0.1:${server.address().port}/v1`, close };
};
