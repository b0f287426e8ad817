import { useMemo } from 'react';
import useEntry from '../../hooks/useEntry.js';
import { fitStrokes, getInkBounds } from '../../ink/strokeGeometry.js';
import { planReplyPlacement } from '../../rules/absorption.js';
import useSheetStore from '../../stores/sheetStore.js';
import EffectPlayer from '../effects/EffectPlayer.js';
import AbsorbedInk from './AbsorbedInk.js';
import AbsorbedText, { estimateTypedTextHeight } from './AbsorbedText.js';
import LiveReply from './LiveReply.js';
import PageDate from './PageDate.js';
import SealedPageControls from './SealedPageControls.js';

const RESIDUAL_INK_OPACITY = 0.42;

/** A page that has just been sealed or answered: its effects play, then its ink is absorbed and the reply is drawn. */
const LiveSheet = ({ layout, sheet }) => {
  const entry = useEntry(sheet.entryId);
  const strokes = useMemo(() => fitStrokes(sheet.strokes, layout), [sheet.strokes, layout]);
  const [cast, ...laterCasts] = sheet.casts;
  if (!entry) {
    return null;
  }

  if (cast) {
    const handleEffectFinished = (remainingStrokes) =>
      useSheetStore.getState().updateLiveSheet({ casts: laterCasts, strokes: remainingStrokes, typedText: '' });
    return (
      <>
        <PageDate layout={layout} localDate={entry.localDate} />
        <EffectPlayer
          key={laterCasts.length}
          cast={cast}
          strokes={strokes}
          typedText={sheet.typedText}
          layout={layout}
          onFinished={handleEffectFinished}
        />
      </>
    );
  }

  const { top, width } = layout.contentRect;
  const typedBottom = sheet.typedText ? top + estimateTypedTextHeight(sheet.typedText, width) : -Infinity;
  const placement = planReplyPlacement(layout, Math.max(typedBottom, getInkBounds(strokes).maxY));
  return (
    <>
      <PageDate layout={layout} localDate={entry.localDate} />
      {strokes.length > 0 && (
        <AbsorbedInk strokes={strokes} residualOpacity={placement.overlapsInk ? 0 : RESIDUAL_INK_OPACITY} />
      )}
      {sheet.typedText !== '' && <AbsorbedText text={sheet.typedText} rect={layout.contentRect} />}
      <LiveReply layout={layout} entry={entry} placement={placement} isSkipped={sheet.isSkipped} />
      <SealedPageControls layout={layout} entry={entry} />
    </>
  );
};

export default LiveSheet;
