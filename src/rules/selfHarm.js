const SELF_HARM_PATTERNS = [
  /\b(kill|killing|harm|harming|hurting|cutting) myself\b/,
  /\b(want to|going to) (hurt|cut) myself\b/,
  /\b(suicide|suicidal|self harm\w*)\b/,
  /\b(end|ending|take|taking) my (own )?life\b/,
  /\b(want to die|wish i (was|were) dead|better off dead|better off without me|end it all)\b/,
];

/** Returns whether `text` contains an English phrase that indicates self-harm or suicidal ideation. */
export const mentionsSelfHarm = (text) => {
  const normalisedText = text.toLowerCase().replace(/['’]/g, '').replace(/[\s-]+/g, ' ');
  return SELF_HARM_PATTERNS.some((pattern) => pattern.test(normalisedText));
};
