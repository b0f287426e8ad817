import { z } from 'zod';
import { drawingRequestSchema, firstLineRequestSchema, replyRequestSchema } from '../../src/api/schemas.js';
import { MAX_JSON_BODY_BYTES, MAX_PNG_BYTES } from '../../src/constants/limits.js';
import { ANSWER_RESPONSES, createErrorResponses, HEALTH_RESPONSES } from './responseSchemas.js';
import { sendAnswer } from './sendAnswer.js';
import { validatePng } from './validatePng.js';

const BASE64_EXPANSION = 4 / 3;
const MAX_DRAWING_BODY_BYTES = Math.ceil(MAX_PNG_BYTES * BASE64_EXPANSION) + MAX_JSON_BODY_BYTES;

/** A Fastify plugin. Its options are the operations behind the endpoints. */
export const registerRoutes = async (app, { answerRequest, deleteInstall, getHealth }) => {
  const createAnswerHandler = (kind) => (request, reply) =>
    sendAnswer(request, reply, (options) => answerRequest(kind, request.body, { ...options, address: request.ip }));

  app.post('/reply', {
    schema: { summary: 'Reply to a sealed page', body: replyRequestSchema, response: ANSWER_RESPONSES },
    handler: createAnswerHandler('reply'),
  });

  app.post('/first-line', {
    schema: { summary: 'Write first after an absence', body: firstLineRequestSchema, response: ANSWER_RESPONSES },
    handler: createAnswerHandler('firstLine'),
  });

  app.post('/drawing', {
    schema: { summary: 'Describe a sketch', body: drawingRequestSchema, response: ANSWER_RESPONSES },
    bodyLimit: MAX_DRAWING_BODY_BYTES,
    preHandler: async (request) => validatePng(request.body.png),
    handler: createAnswerHandler('drawing'),
  });

  app.delete('/install/:installId', {
    schema: {
      summary: 'Erase an install\'s counters',
      params: z.object({ installId: z.string() }),
      response: { 204: z.undefined().describe('Erased, or never known.'), ...createErrorResponses([503]) },
    },
    handler: async (request, reply) => {
      await deleteInstall(request.params.installId);
      return reply.code(204).send();
    },
  });

  app.get('/health', {
    schema: { summary: 'Check the database and the model', response: HEALTH_RESPONSES },
    handler: async (_request, reply) => {
      const health = await getHealth();
      return reply.code(Object.values(health).includes('down') ? 503 : 200).send(health);
    },
  });

  app.get('/openapi.json', { schema: { hide: true }, handler: async () => app.swagger() });
};
