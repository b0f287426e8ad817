import { DEFAULT_ANSWER } from './createTestDevice.js';

/**
 * Makes the next request hang, ignoring its abort signal. Resolves, once it is in flight, to a function that
 * answers it.
 */
const deferNextAnswer = (device) =>
  new Promise((resolveInFlight) => {
    device.backend.requestAnswer.mockImplementationOnce(
      () =>
        new Promise((resolveAnswer) => {
          resolveInFlight((answer = DEFAULT_ANSWER) => resolveAnswer(answer));
        }),
    );
  });

/** Seals a typed page and resolves to {page, sendAnswer} while its request is in flight. */
export const sealWithRequestInFlight = async ({ app, device }, typedText) => {
  const inFlight = deferNextAnswer(device);
  const { page } = await app.sealPage({ ...app.createDraft(), typedText });
  return { page, sendAnswer: await inFlight };
};
