// Evaluates a chapter's `blocks`. `choices[i]` is the index of the option selected at the chapter's i-th decision.

export const isDecision = (block) => 'options' in block;

export const getDecisions = (chapter) => chapter.blocks.filter(isDecision);

/** Returns the options that `choices` selects, skipping out-of-range indices. */
export const getSelectedOptions = (chapter, choices) =>
  getDecisions(chapter).flatMap((decision, decisionIndex) => decision.options[choices[decisionIndex]] ?? []);

/**
 * Returns the blocks to display, ending at the first decision that `choices` does not answer. Decisions gain
 * `decisionIndex` and `selectedIndex`. `priorOptionIds` are the options selected in earlier chapters.
 */
export const getVisibleBlocks = (chapter, choices, priorOptionIds) => {
  const selectedOptionIds = new Set(priorOptionIds);
  const visibleBlocks = [];
  let decisionIndex = 0;

  for (const block of chapter.blocks) {
    if (isDecision(block)) {
      const selectedOption = block.options[choices[decisionIndex]];
      visibleBlocks.push({ ...block, decisionIndex, selectedIndex: selectedOption ? choices[decisionIndex] : null });
      if (!selectedOption) {
        break;
      }
      selectedOptionIds.add(selectedOption.id);
      decisionIndex += 1;
    } else if (!block.requires || selectedOptionIds.has(block.requires)) {
      visibleBlocks.push(block);
    }
  }
  return visibleBlocks;
};
