import { randomUUID } from 'node:crypto';
import { attemptAsync } from 'es-toolkit';
import { logApiError } from './logging.js';
import { buildAnswer } from './output/buildAnswer.js';
import { createOutputParser } from './output/outputParser.js';
import { buildPrompt } from './prompt/buildPrompt.js';

/** Sends `prompt` to the model and resolves with a wire answer. `onDelta` receives the reply text as it arrives. */
export const generateAnswer = async (modelClient, kind, prompt, { signal, onDelta }) => {
  const parser = createOutputParser(onDelta);
  const [streamError] = await attemptAsync(() =>
    modelClient.streamCompletion(prompt, { signal, onContent: parser.addChunk }));
  return buildAnswer(kind, parser.finishParsing(streamError), prompt.context);
};

/** Applies the limits around a model call. The address pays for every attempt, the install only for answers. */
export const createAnswerService = ({ counters, modelClient, contextTokens, log }) => ({
  async answerRequest(kind, body, { address, signal, onDelta }) {
    const { installId, replyId = randomUUID() } = body;
    const prompt = buildPrompt(kind, body, contextTokens);
    await counters.countAddressRequest(address);
    const { wasAlreadyCounted } = await counters.countInstallReply(installId, replyId);
    try {
      return await generateAnswer(modelClient, kind, prompt, { signal, onDelta });
    } catch (error) {
      if (!wasAlreadyCounted) {
        await counters.refundInstallReply(installId, replyId).catch((refundError) => logApiError(log, refundError));
      }
      throw error;
    }
  },
});
