import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutSheet } from '../../copperplate/pagination.js';
import SheetControls from './SheetControls.js';
import StaticLetters from './StaticLetters.js';

/** Shows the sheet of `text` that contains `textIndex`, with controls if `startIndexes` lists several sheets. */
const StaticSheets = ({ text, isTextComplete, format, startIndexes, textIndex, color, paperColor, onSelect }) => {
  const sheetIndex = startIndexes.findLastIndex((index) => index <= textIndex);
  const startIndex = startIndexes[sheetIndex];
  const sheet = useMemo(
    () => layoutSheet({ text, isTextComplete, startIndex, format }),
    [text, isTextComplete, startIndex, format],
  );
  const hasControls = startIndexes.length > 1;
  const accessibilityProps = hasControls
    ? { accessible: true, role: 'img', 'aria-label': sheet.text }
    : { 'aria-hidden': true };

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.sheet]} {...accessibilityProps}>
        {sheet.words.map((word) => <StaticLetters key={word.startIndex} letters={word.letters} color={color} />)}
      </View>
      {hasControls && (
        <SheetControls
          sheetIndex={sheetIndex}
          sheetCount={startIndexes.length}
          color={color}
          backgroundColor={paperColor}
          onSelect={(index) => onSelect(startIndexes[index])}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  sheet: { pointerEvents: 'none' },
});

export default StaticSheets;
