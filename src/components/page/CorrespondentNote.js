import { StyleSheet, View } from 'react-native';
import { layoutText } from '../../copperplate/layoutText.js';
import useScaledFontSize from '../copperplate/useScaledFontSize.js';
import PaperSlip from './PaperSlip.js';
import ReplyWriter from './ReplyWriter.js';

const FONT_SIZE = 34;
const PADDING = 24;
const MAX_WIDTH = 680;
const ACTION_ROW_HEIGHT = 60;

/** A short note in copperplate on a slip at the foot of the page. `children` form a row under it. */
const CorrespondentNote = ({ layout, text, onFinished, children, testID }) => {
  const width = Math.min(MAX_WIDTH, layout.contentRect.width) - 2 * PADDING;
  const scaledFontSize = useScaledFontSize(FONT_SIZE);
  const height = layoutText(text, { width, fontSize: scaledFontSize, isIndented: true }).height + ACTION_ROW_HEIGHT;
  return (
    <View style={[styles.area, layout.contentRect]}>
      <PaperSlip style={styles.slip}>
        <ReplyWriter
          text={text}
          width={width}
          height={height}
          fontSize={FONT_SIZE}
          onFinished={onFinished}
          testID={testID}
        />
        <View style={styles.actions}>{children}</View>
      </PaperSlip>
    </View>
  );
};

const styles = StyleSheet.create({
  area: { position: 'absolute', alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  slip: { paddingHorizontal: PADDING, paddingVertical: 12, pointerEvents: 'box-none' },
  actions: {
    minHeight: 48,
    marginTop: 8 - ACTION_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
});

export default CorrespondentNote;
