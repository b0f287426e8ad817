// Evaluates a chapter's `blocks`. `choices[i]` is the index of the option selected at the chapter's i-th decision.

export const isDecision = (block) => 'options' in block;

export const getDecisions = (chapter) => chapter.blocks.filter(isDecision);

/** Returns the options that `choices` selects, skipping out-of-range indices. */
export const getSelectedOptions = (chapter, choices) =>
  getDecisions(chapter).flatMap((decision, decisionIndex) => decision.options[choices[decisionIndex]] ?? []);
