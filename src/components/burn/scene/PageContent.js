import { G, Path, Text } from 'react-native-svg';
import { ENTRY_TOP, layoutPage, PAGE_MARGIN, TYPED_LINE_HEIGHT } from '../../../animation/burn/pageLayout.js';
import { FALLBACK_FONT_SIZE_EM } from '../../../copperplate/metrics.js';
import { getLettersPathData } from '../../../copperplate/outlinePath.js';
import { getOutlinePath } from '../../../ink/strokePaths.js';
import theme from '../../../styles/theme.js';
import { formatLocalDate } from '../../../utils/dates.js';

const { colors, fonts, typography } = theme;
const DATE_BASELINE = 60;

/** SVG elements for a page's date, entry and reply, in PAGE_SIZE coordinates multiplied by `scale`. */
const PageContent = ({ page, scale }) => {
  const { typedLines, inkTransform, replyTop, replyWords, fallbackLetters } = layoutPage(page);
  return (
    <G transform={`scale(${scale}) translate(${PAGE_MARGIN} 0)`} fontFamily={fonts.medium} fill={colors.userInk}>
      <Text y={DATE_BASELINE} fontFamily={fonts.bold} fontSize={13} letterSpacing={1.7} fill={colors.paperLabel}>
        {formatLocalDate(page.localDate).toUpperCase()}
      </Text>
      <G transform={inkTransform}>
        {page.strokes.map((stroke, index) => <Path key={index} d={getOutlinePath(stroke)} />)}
      </G>
      {typedLines.map((line, index) => (
        <Text key={index} y={ENTRY_TOP + (index + 0.7) * TYPED_LINE_HEIGHT} fontSize={typography.typed.fontSize}>
          {line}
        </Text>
      ))}
      <G transform={`translate(0 ${replyTop})`} fill={colors.replyInk}>
        {replyWords.map((word, index) => <Path key={index} d={getLettersPathData(word.letters)} />)}
        {fallbackLetters.map(({ text, x, y, fontSize }, index) => (
          <Text key={index} x={x} y={y} fontSize={fontSize * FALLBACK_FONT_SIZE_EM}>{text}</Text>
        ))}
      </G>
    </G>
  );
};

export default PageContent;
