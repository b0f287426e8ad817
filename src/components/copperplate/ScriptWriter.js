import { useMemo, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { getSheetStartIndexes, layoutSheet, normalizeStreamedText } from '../../copperplate/pagination.js';
import AnimatedSheet from './AnimatedSheet.js';
import { SHEET_CONTROLS_HEIGHT } from './SheetControls.js';
import StaticSheets from './StaticSheets.js';
import useScaledFontSize from './useScaledFontSize.js';
import WriterFrame from './WriterFrame.js';

/** Pages `text` in copperplate. While `isAnimating`, only the current sheet is laid out. */
const ScriptWriter = ({
  text,
  isTextComplete,
  isAnimating,
  ignoresPointers,
  width,
  height,
  fontSize,
  color,
  paperColor,
  onAnimationEnd,
  onPageTurn,
  testID,
}) => {
  const scaledFontSize = useScaledFontSize(fontSize);
  const [startIndex, setStartIndex] = useState(0);
  const normalizedText = useMemo(() => normalizeStreamedText(text), [text]);
  // Streamed text may overflow at any time, so room for the controls is always reserved.
  const format = useMemo(
    () => ({ width, height: height - SHEET_CONTROLS_HEIGHT, fontSize: scaledFontSize }),
    [width, height, scaledFontSize],
  );
  const animatedSheet = useMemo(
    () => (isAnimating ? layoutSheet({ text: normalizedText, isTextComplete, startIndex, format }) : null),
    [isAnimating, normalizedText, isTextComplete, startIndex, format],
  );
  const startIndexes = useMemo(
    () => (isAnimating ? [] : getSheetStartIndexes(normalizedText, format)),
    [isAnimating, normalizedText, format],
  );

  const turnSheet = (nextStartIndex) => {
    setStartIndex(nextStartIndex);
    onPageTurn?.();
  };

  const handleSheetEnd = () => {
    if (animatedSheet.nextStartIndex === null) {
      onAnimationEnd();
    } else {
      turnSheet(animatedSheet.nextStartIndex);
    }
  };

  return (
    <WriterFrame text={text} width={width} height={height} hasControls={startIndexes.length > 1} testID={testID}>
      {isAnimating ? (
        <Pressable
          role="button"
          aria-label="Finish writing"
          onPress={onAnimationEnd}
          onAccessibilityTap={onAnimationEnd}
          style={[StyleSheet.absoluteFill, ignoresPointers && styles.passive]}
        >
          <AnimatedSheet
            key={startIndex}
            sheet={animatedSheet}
            fontSize={format.fontSize}
            color={color}
            onEnd={handleSheetEnd}
          />
        </Pressable>
      ) : (
        <StaticSheets
          text={normalizedText}
          isTextComplete={isTextComplete}
          format={format}
          startIndexes={startIndexes}
          textIndex={startIndex}
          color={color}
          paperColor={paperColor}
          onSelect={turnSheet}
        />
      )}
    </WriterFrame>
  );
};

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
});

export default ScriptWriter;
