export const FAILURE_MESSAGES = {
  unavailable: { line: 'The ink would not take.', action: 'Your page is safe. Tap to try again.' },
  timeout: { line: 'The ink dried on the nib.', action: 'He took too long. Your page is safe. Tap to try again.' },
  refused: {
    line: 'I find I cannot answer that.',
    action: 'Your page is safe, and no ink was spent. Tap to try again.',
  },
  quota: { line: 'The inkwell is dry.', action: 'Your page is safe. Tap to ask him when there is ink again.' },
  serverLimit: { line: 'I must rest my pen today.', action: 'Your page is safe. Tap to ask him again tomorrow.' },
};

export const OFFLINE_MESSAGE = {
  line: 'the ink waits…',
  action: 'Your page is safe. He will answer once you are back online.',
};
