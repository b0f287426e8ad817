import fastifySwagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { MAX_JSON_BODY_BYTES, REQUEST_TIMEOUT_MS } from '../src/constants/limits.js';
import { closeConnectionsWhenDrained } from './drainConnections.js';
import { ApiError, convertToApiError, createErrorBody } from './errors.js';
import { logApiError, logResponse } from './logging.js';

const sendError = (error, request, reply) => {
  const apiError = convertToApiError(error);
  logApiError(request.log, apiError);
  reply.code(apiError.statusCode).send(createErrorBody(apiError));
};

/** Returns a Fastify instance with validation, error handling, logging and OpenAPI, and no routes. */
export const createApp = async ({ logLevel, logStream, trustedProxies }) => {
  const app = Fastify({
    logger: { level: logLevel, stream: logStream },
    // Fastify's own request log holds the URL and the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  // Otherwise a DELETE with a JSON Content-Type header and no body is a 400.
  app.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new ApiError('not_found'), request, reply));
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  app.addHook('onResponse', async (request, reply) => logResponse(request, reply));
  closeConnectionsWhenDrained(app);
  await app.register(fastifySwagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Inkwake', version: '1' } },
    transform: jsonSchemaTransform,
  });
  return app;
};
