const THINK_BLOCK = /<(think|thinking|reasoning)>.*?(?:<\/\1>|$)/gis;
const LINE_BREAK_TAG = /<br ?\/?>|<\/p>/gi;
const TAG_OR_SPECIAL_TOKEN = /<\/?[a-z|][\w|/]*>/gi;
const OPENING_FENCE = /```[a-z]*\n/gi;
// The asterisk in "A*" or "5*" is text, unless an earlier one may have opened emphasis.
const FROM_FIRST_EMPHASIS_ASTERISK = /(?<!\bA|\d)\*.*/s;
const CODE_OR_STRIKETHROUGH = /`|~~/g;
const EMPHASIS_UNDERSCORES = /(?<![\p{L}\p{N}_])_+|_+(?![\p{L}\p{N}_])/gu;
const LINE_MARKER = /^[ \t]*(?:#{1,6}|[>-])[ \t]+/gm;
const WHITESPACE = /[\s\p{Cc}]+/gu;

// The end of a last word whose meaning depends on the next chunk: possible markup, or half a surrogate pair.
const UNDECIDED_SUFFIX = /(?:[<>`_~#-]\S*|[\uD800-\uDBFF])$/;
// The space in "<br />" must not end the last word.
const SPACE_IN_BREAK_TAG = /(?<=<br) (?=\/>|\/?$)/gi;

export const removeThinkBlocks = (text) => text.replace(THINK_BLOCK, '');

const removeFormatting = (text) =>
  text
    .replace(LINE_BREAK_TAG, '\n')
    .replace(TAG_OR_SPECIAL_TOKEN, '')
    .replace(OPENING_FENCE, '\n')
    .replace(FROM_FIRST_EMPHASIS_ASTERISK, (suffix) => suffix.replaceAll('*', ''))
    .replace(CODE_OR_STRIKETHROUGH, '')
    .replace(EMPHASIS_UNDERSCORES, '')
    .replace(LINE_MARKER, '')
    .replace(WHITESPACE, ' ')
    .trim();

/** Returns `text` on one line, without think blocks, tags, code fences or Markdown. */
export const removeMarkup = (text) => removeFormatting(removeThinkBlocks(text));

/** Returns a string that is a prefix of `removeMarkup(partialText + rest)` for every `rest`. */
export const getStablePrefix = (partialText) =>
  removeFormatting(removeThinkBlocks(partialText).replace(SPACE_IN_BREAK_TAG, '').replace(UNDECIDED_SUFFIX, ''));
