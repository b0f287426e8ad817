import { z } from 'zod';
import { answerSchema, NDJSON_CONTENT_TYPE } from '../../src/api/schemas.js';
import { ERRORS } from '../errors.js';

const errorSchema = z.object({
  error: z.string().describe('A stable code.'),
  message: z.string(),
  field: z.string().optional().describe('Path of the first invalid field.'),
});

const describeStatus = (statusCode) =>
  Object.entries(ERRORS)
    .filter(([, error]) => error.statusCode === statusCode)
    .map(([code, { message }]) => `${code}: ${message}`)
    .join(' ');

export const createErrorResponses = (statusCodes) =>
  Object.fromEntries(statusCodes.map((statusCode) => [statusCode, errorSchema.describe(describeStatus(statusCode))]));

export const ANSWER_RESPONSES = {
  200: {
    description: 'The answer. As NDJSON: delta lines, then the whole answer, or an error line if it fails midway.',
    content: {
      'application/json': { schema: answerSchema },
      [NDJSON_CONTENT_TYPE]: { schema: z.union([z.object({ delta: z.string() }), answerSchema, errorSchema]) },
    },
  },
  ...createErrorResponses([400, 413, 422, 429, 502, 503]),
};

const healthSchema = z.record(z.string(), z.enum(['up', 'down']));

export const HEALTH_RESPONSES = {
  200: healthSchema.describe('The database and the model are up.'),
  503: healthSchema.describe('The database or the model is down.'),
};
