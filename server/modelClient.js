import OpenAI from 'openai';
import PQueue from 'p-queue';
import { ApiError } from './errors.js';

const HEALTH_TIMEOUT_MS = 2000;
const TEMPERATURE = 0.7;

const convertModelError = (error) => {
  // llama.cpp words this error with "context size", and Ollama with "context length".
  const isContextError = [400, 413].includes(error.status) && /context (?:size|length)/.test(error.message);
  return new ApiError(isContextError ? 'context_exceeded' : 'model_unavailable', { cause: error });
};

/** Returns a client for an OpenAI-compatible server, with a bounded queue in front of it. */
export const createModelClient = ({ url, key, name, visionName, concurrency, queueSize, timeoutMs }) => {
  const queue = new PQueue({ concurrency });
  const openai = new OpenAI({
    baseURL: url,
    // The SDK requires a key, and would otherwise send the values of its OPENAI_* variables to MODEL_URL.
    apiKey: key ?? 'none',
    organization: null,
    project: null,
    maxRetries: 0,
    timeout: timeoutMs,
    // The SDK logs a chunk that it cannot parse, and a chunk can quote the diary.
    logLevel: 'off',
  });

  const requestCompletion = async (prompt, signal, onContent) => {
    const stream = await openai.chat.completions.create(
      {
        model: prompt.hasImage ? visionName : name,
        messages: prompt.messages,
        response_format: { type: 'json_schema', json_schema: prompt.outputFormat },
        max_tokens: prompt.maxOutputTokens,
        temperature: TEMPERATURE,
        reasoning_effort: 'none',
        stream: true,
      },
      { signal },
    );
    let finishReason;
    for await (const chunk of stream) {
      const choice = chunk.choices?.[0];
      if (choice?.delta?.refusal || choice?.finish_reason === 'content_filter') {
        throw new ApiError('declined');
      }
      if (choice?.delta?.content) {
        onContent(choice.delta.content);
      }
      finishReason = choice?.finish_reason ?? finishReason;
    }
    // The SDK ends an aborted stream without throwing.
    signal.throwIfAborted();
    if (finishReason !== 'stop') {
      throw new ApiError('truncated_output');
    }
  };

  /** Calls `onContent` with each chunk of output. Rejects with an ApiError unless the model finishes normally. */
  const streamCompletion = async (prompt, { signal: clientSignal, onContent }) => {
    if (queue.pending + queue.size >= concurrency + queueSize) {
      throw new ApiError('overloaded');
    }
    // The SDK's own timeout covers neither the queue nor the response body.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = AbortSignal.any([clientSignal, timeoutSignal]);
    try {
      await queue.add(() => requestCompletion(prompt, signal, onContent), { signal });
    } catch (error) {
      if (timeoutSignal.aborted) {
        throw new ApiError('model_timeout');
      }
      throw error instanceof ApiError ? error : convertModelError(error);
    }
  };

  const checkHealth = () => openai.models.list({ signal: AbortSignal.timeout(HEALTH_TIMEOUT_MS) });

  return { streamCompletion, checkHealth };
};
