import { StyleSheet, View } from 'react-native';
import { joinVisibleReplies } from '../../rules/entries.js';
import { collapseWhitespace, truncateText } from '../../utils/text.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import PaperCard from '../ui/PaperCard.js';
import ThumbnailInk from './ThumbnailInk.js';

// Fractions of the thumbnail's height.
const PADDING = 0.095;
const LINE_HEIGHT = 0.125;
const TYPED_FONT_SIZE = 0.078;
const SCRIPT_FONT_SIZE = 0.108;

// More characters than a line can show. Text is laid out whole before it is clipped.
const MAX_LINE_LENGTH = 36;

const ThumbnailText = ({ text, fontSize, lineHeight, ...textProps }) => (
  <AppText {...textProps} allowFontScaling={false} style={[styles.text, { fontSize, lineHeight }]}>
    {truncateText(collapseWhitespace(text), textProps.numberOfLines * MAX_LINE_LENGTH)}
  </AppText>
);

const ThumbnailContent = ({ entry, ink, width, height }) => {
  const contentWidth = width - 2 * PADDING * height;
  const hasInk = entry.strokeCount > 0 && !ink.isDamaged;
  if (entry.drawing && hasInk) {
    const sketchSize = { width: contentWidth, height: height * (1 - 2 * PADDING) };
    return (
      <View style={sketchSize}>
        <ThumbnailInk strokes={ink.strokes} {...sketchSize} isAnimated={entry.isAnimated} />
      </View>
    );
  }

  const replyText = joinVisibleReplies(entry.replies);
  const lineHeight = LINE_HEIGHT * height;
  const lineCount = replyText ? 3 : 6;
  const inkSize = { width: contentWidth, height: lineCount * lineHeight };
  return (
    <>
      {entry.type === 'page' && (
        <View style={inkSize}>
          {hasInk ? <ThumbnailInk strokes={ink.strokes} {...inkSize} lineCount={lineCount} /> : (
            <ThumbnailText
              text={entry.recognizedText}
              color="userInk"
              fontSize={TYPED_FONT_SIZE * height}
              lineHeight={lineHeight}
              numberOfLines={lineCount}
            />
          )}
        </View>
      )}
      {replyText !== '' && (
        <ThumbnailText
          text={replyText}
          variant="script"
          color="replyInk"
          fontSize={SCRIPT_FONT_SIZE * height}
          lineHeight={1.15 * lineHeight}
          numberOfLines={entry.type === 'page' ? 2 : 5}
        />
      )}
    </>
  );
};

/** A miniature of the page. `ink` is the result of useInk, and `entry` is null for a damaged record. */
const PageThumbnail = ({ entry, ink, width, height, style }) => (
  <PaperCard
    borderRadius={9}
    aria-hidden
    style={[styles.thumbnail, { width, height, padding: PADDING * height }, !entry && styles.damaged, style]}
    testID="archive-thumbnail"
  >
    {entry && !ink.isLoading && <ThumbnailContent entry={entry} ink={ink} width={width} height={height} />}
    {!entry && <Icon name="liquid-spot" size={height / 2} color="userInkBleed" />}
  </PaperCard>
);

const styles = StyleSheet.create({
  thumbnail: { justifyContent: 'space-around', pointerEvents: 'none' },
  damaged: { alignItems: 'center' },
  // Script capitals overhang their advance width, and a Text clips at its padding box.
  text: { paddingHorizontal: 4, marginHorizontal: -4 },
});

export default PageThumbnail;
