import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPageRect } from '../../../animation/effects/placement.js';
import { getFadePose } from '../../../animation/effects/poses.js';
import {
  ALL_WRITTEN_MS,
  CLOSING_LINE_MS,
  createVoicesPlan,
  getDimmedInkPose,
  getStainPose,
} from '../../../animation/voices/voicesPlan.js';
import agedEdgeImage from '../../../assets/effects/voices/agedEdge.png';
import penPaths from '../../../assets/effects/voices/penPaths.json';
import stainImage from '../../../assets/effects/voices/stain.png';
import { VOICES } from '../../../content/voices.js';
import useHasElapsed from '../../../hooks/useHasElapsed.js';
import { collapseWhitespace } from '../../../utils/text.js';
import RotatedImage from '../../ui/RotatedImage.js';
import PosedInk from '../shared/PosedInk.js';
import PosedView from '../shared/PosedView.js';
import Sprite from '../shared/Sprite.js';
import ClosingLine from './ClosingLine.js';
import MarginNote from './MarginNote.js';

const NOTES_LABEL = VOICES.map(({ author, text }) => `${author} writes: “${collapseWhitespace(text)}”`).join(' ');

const Voices = ({ strokes, layout, clock }) => {
  const notes = useMemo(() => createVoicesPlan(penPaths, layout), [layout]);
  const isClosing = useHasElapsed(CLOSING_LINE_MS);
  const page = { rect: getPageRect(layout) };
  return (
    <>
      <Sprite image={agedEdgeImage} clock={clock} motion={page} getPose={getFadePose} />
      <PosedInk strokes={strokes} clock={clock} getPose={getDimmedInkPose} />
      {notes.map(({ stainMotion }, index) => (
        <PosedView key={index} clock={clock} motion={stainMotion} getPose={getStainPose}>
          <RotatedImage image={stainImage} angle={stainMotion.angle} />
        </PosedView>
      ))}
      {isClosing ? <ClosingLine layout={layout} clock={clock} /> : (
        <View accessible role="img" aria-label={NOTES_LABEL} style={StyleSheet.absoluteFill} testID="voices-notes">
          {notes.map((note, index) => <MarginNote key={index} note={note} clock={clock} />)}
        </View>
      )}
    </>
  );
};

export default {
  Component: Voices,
  description: 'Earlier keepers write in the margins, and then he returns.',
  durationMs: 19_000,
  stillFrameMs: ALL_WRITTEN_MS,
};
