import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useSheetStore from '../../stores/sheetStore.js';
import Paper from '../page/Paper.js';
import Sheet from '../page/Sheet.js';
import CurledSheet from './CurledSheet.js';
import SheetBack from './SheetBack.js';
import usePageTurn from './usePageTurn.js';

// Layers are listed bottom first. The target keeps its key when it becomes the current sheet, so it is not remounted.
const listLayers = (sheet, turn, turnCount) => {
  const current = { key: turnCount, sheet };
  if (!turn) {
    return [current];
  }
  const target = { key: turnCount + 1, sheet: turn.targetSheet };
  return turn.step > 0 ? [target, current] : [current, target];
};

/** Shows the current sheet and, during a swipe, curls it or its predecessor over the other. */
const PageTurner = ({ layout }) => {
  const currentSheet = useSheetStore((state) => state.sheet);
  const { gesture, handlePointerDown, fold, turn, turnCount } = usePageTurn(layout);
  const { width, height } = layout;

  return (
    <GestureDetector gesture={gesture}>
      <View onPointerDown={handlePointerDown} style={styles.book}>
        {listLayers(currentSheet, turn, turnCount).map(({ key, sheet }, index) => (
          <CurledSheet key={key} fold={fold} isCurled={index === 1} width={width} height={height}>
            {sheet ? <Sheet layout={layout} sheet={sheet} /> : <Paper isMirrored={layout.isLeftHanded} />}
          </CurledSheet>
        ))}
        {turn && <SheetBack fold={fold} width={width} height={height} />}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  book: { flex: 1, overflow: 'hidden' },
});

export default PageTurner;
