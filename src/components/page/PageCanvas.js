import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useTapAndDrag from '../../hooks/useTapAndDrag.js';
import { convertBoundsToRect, getPointBounds } from '../../ink/bounds.js';
import { getFitScale } from '../../ink/strokeGeometry.js';
import { isInPageTurnZone } from '../../rules/pointerRoles.js';
import { cancelRecognitionPrefetch } from '../../services/recognition.js';
import useDraftStore from '../../stores/draftStore.js';
import useSheetStore from '../../stores/sheetStore.js';
import InkCanvas from '../ink/InkCanvas.js';

const NO_STROKES = [];
const MAX_TAP_SIZE = 6;

const isTap = (points) => {
  const { width, height } = convertBoundsToRect(getPointBounds(points));
  return Math.max(width, height) < MAX_TAP_SIZE;
};

const handleStrokeStart = () => {
  cancelRecognitionPrefetch();
  useSheetStore.getState().setRejection(null);
};

// On a sealed page a stroke starts the next page, and a tap leaves no ink.
const handleStrokeEnd = (points) => {
  const { sheet, showDraft } = useSheetStore.getState();
  if (sheet.kind === 'draft' || !isTap(points)) {
    useDraftStore.getState().addStroke(points);
    showDraft();
  }
};

const skipReplyAnimation = () => {
  const { sheet, updateLiveSheet } = useSheetStore.getState();
  if (sheet.kind === 'live') {
    updateLiveSheet({ isSkipped: true });
  }
};

const PageCanvas = ({ layout, sheet }) => {
  const isDraft = sheet.kind === 'draft';
  const draftId = useDraftStore(({ draft }) => draft.id);
  const strokes = useDraftStore(({ draft }) => (isDraft ? draft.strokes : NO_STROKES));
  const isErasing = useDraftStore(({ tool }) => tool === 'eraser');
  const { pointerHandlers } = useTapAndDrag({ onTap: skipReplyAnimation });

  // The scale follows the window and the draft, not each edit, so that ink never moves under the pen.
  const { scale } = useMemo(
    () => ({ draftId, scale: getFitScale(useDraftStore.getState().draft.strokes, layout) }),
    [draftId, layout],
  );

  return (
    <View {...(sheet.kind === 'live' && pointerHandlers)} style={StyleSheet.absoluteFill} collapsable={false}>
      <InkCanvas
        strokes={strokes}
        scale={scale}
        isErasing={isErasing}
        isAtPageEdge={(x) => isInPageTurnZone(x, layout.width, sheet.kind)}
        onStrokeStart={handleStrokeStart}
        onStrokeEnd={handleStrokeEnd}
        onErase={useDraftStore.getState().eraseStrokes}
        label="The page. Write on it by hand."
        testID="page-canvas"
      />
    </View>
  );
};

export default PageCanvas;
