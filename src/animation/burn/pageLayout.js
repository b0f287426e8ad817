import { getLineLetters, layoutTruncatedText } from '../../copperplate/layoutText.js';
import { LINE_HEIGHT_EM } from '../../copperplate/metrics.js';
import { convertBoundsToRect } from '../../ink/bounds.js';
import { getInkBounds } from '../../ink/strokeGeometry.js';
import { collapseWhitespace } from '../../utils/text.js';

/** The coordinate system in which a page of the stack is laid out. */
export const PAGE_SIZE = { width: 620, height: 590 };
export const PAGE_MARGIN = 54;
export const ENTRY_TOP = 88;
export const TYPED_LINE_HEIGHT = 34;

const CONTENT_WIDTH = PAGE_SIZE.width - 2 * PAGE_MARGIN;
const MAX_ENTRY_HEIGHT = 240;
const INK_PADDING = 2;
const REPLY_GAP = 24;
const REPLY_FONT_SIZE = 36;
// SVG text does not wrap. Up to 42 code points fit CONTENT_WIDTH, broken at a space where there is one.
const TYPED_LINE = /\S.{0,41}(?= |$)|\S{42}/gu;

const layoutEntry = ({ strokes, text }) => {
  if (strokes.length === 0) {
    const maxLineCount = Math.floor(MAX_ENTRY_HEIGHT / TYPED_LINE_HEIGHT);
    const typedLines = (collapseWhitespace(text).match(TYPED_LINE) ?? []).slice(0, maxLineCount);
    return { typedLines, height: typedLines.length * TYPED_LINE_HEIGHT };
  }
  const { left, top, width, height } = convertBoundsToRect(getInkBounds(strokes), INK_PADDING);
  const scale = Math.min(1, CONTENT_WIDTH / width, MAX_ENTRY_HEIGHT / height);
  return {
    typedLines: [],
    inkTransform: `translate(0 ${ENTRY_TOP}) scale(${scale}) translate(${-left} ${-top})`,
    height: height * scale,
  };
};

/** Places the user's ink, or else their text, above as much of the reply as fits. x is measured from the margin. */
export const layoutPage = (page) => {
  const { typedLines, inkTransform, height } = layoutEntry(page);
  const replyTop = ENTRY_TOP + height + REPLY_GAP;
  const { lines } = layoutTruncatedText(page.replyText, {
    width: CONTENT_WIDTH,
    fontSize: REPLY_FONT_SIZE,
    maxLines: Math.floor((PAGE_SIZE.height - REPLY_GAP - replyTop) / (REPLY_FONT_SIZE * LINE_HEIGHT_EM)),
  });
  return {
    typedLines,
    inkTransform,
    replyTop,
    replyWords: lines.flatMap((line) => line.words),
    fallbackLetters: lines.flatMap(getLineLetters).filter((letter) => !letter.glyph),
  };
};
