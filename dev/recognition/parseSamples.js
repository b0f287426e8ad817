import { z } from 'zod';
import { MAX_PAGE_STROKES } from '../../src/constants/limits.js';

const sampleSchema = z.object({
  id: z.union([z.string(), z.number()], 'expected a string or a number'),
  kind: z.string().optional(),
  text: z.string().optional(),
  strokes: z.array(z.array(z.array(z.number()).min(2))).max(MAX_PAGE_STROKES),
});

const parseSample = (line, lineNumber) => {
  try {
    return sampleSchema.parse(JSON.parse(line));
  } catch (error) {
    const issue = error.issues?.[0];
    const reason = issue ? `${issue.path.join('.') || 'sample'}: ${issue.message}` : 'not valid JSON';
    throw new Error(`line ${lineNumber}: ${reason}`, { cause: error });
  }
};

/** Parses JSON Lines of {id, strokes, kind?, text?}, skipping blank lines. The error names the first invalid line. */
export const parseSamples = (text) => text.split('\n').flatMap((line, index) => (
  line.trim() === '' ? [] : [parseSample(line.trim(), index + 1)]
));
