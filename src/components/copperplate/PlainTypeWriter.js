import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../ui/AppText.js';
import WriterFrame from './WriterFrame.js';

/** Shows `text` in the interface font. It takes pointer events only if it overflows `height` and must scroll. */
const PlainTypeWriter = ({ text, width, height, color, testID }) => {
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > height;
  return (
    <WriterFrame text={text} width={width} height={height} hasControls={isScrollable} testID={testID}>
      <ScrollView
        onContentSizeChange={(_contentWidth, nextContentHeight) => setContentHeight(nextContentHeight)}
        persistentScrollbar
        tabIndex={isScrollable ? 0 : -1}
        style={!isScrollable && styles.passive}
      >
        <AppText style={[styles.text, { color }]}>{text}</AppText>
      </ScrollView>
    </WriterFrame>
  );
};

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
  text: { fontSize: 24, lineHeight: 38 },
});

export default PlainTypeWriter;
