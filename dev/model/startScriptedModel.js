import { setTimeout as sleep } from 'node:timers/promises';
import { composeScriptedAnswer } from './composeScriptedAnswer.js';
import { startModelServer } from './startModelServer.js';

// Approximates a tokenizer: a word with its leading space, or up to three other characters.
const TOKEN = / ?\p{L}{1,8}|[^\p{L} ]{1,3}| /gu;

/** Recovers the wire request from the server's prompt. Memory ids are the prompt's aliases. */
const parsePrompt = (kind, messages) => {
  const { content } = messages.at(-1);
  if (kind === 'drawing') {
    return { png: content.find((part) => part.type === 'image_url').image_url.url.split(',')[1] };
  }
  const { page, recent, ...data } = JSON.parse(content.split('\n')[0]);
  return {
    ...data,
    text: page,
    recent: recent.map(({ keeper, you }) => ({ text: keeper, reply: you })),
  };
};

/** Serves the scripted answers as a model would. With the defaults, all tokens are sent at once. */
export const startScriptedModel = ({ firstTokenDelayMs = 0, tokensPerSecond = Infinity } = {}) => {
  const handleCompletion = async (body, writer) => {
    const firstTokenTime = performance.now() + firstTokenDelayMs;
    const kind = body.response_format.json_schema.name;
    const { text, ...updates } = composeScriptedAnswer(kind, parsePrompt(kind, body.messages));

    for (const [index, token] of JSON.stringify({ text, updates }).match(TOKEN).entries()) {
      const delayMs = firstTokenTime + (index * 1000) / tokensPerSecond - performance.now();
      if (delayMs > 0) {
        await sleep(delayMs);
      }
      if (writer.response.destroyed) {
        return;
      }
      writer.writeContent(token);
    }
    writer.endStream();
  };
  return startModelServer(handleCompletion);
};
