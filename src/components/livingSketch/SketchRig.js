import { memo, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { buildRig } from '../../animation/livingSketch/buildRig.js';
import { LOOP_MS } from '../../animation/livingSketch/motions.js';
import { getPoses } from '../../animation/livingSketch/poses.js';
import SketchSprite from './SketchSprite.js';

const MAX_SPRITE_COUNT = 56;
const MAX_THUMBNAIL_SPRITE_COUNT = 18;

/** Animates `strokes` in the parent's coordinates. `elapsedMs` and `intensity` (0 is at rest) are shared values. */
const SketchRig = ({ strokes, elapsedMs, intensity, isThumbnail = false }) => {
  const sprites = useMemo(
    () => buildRig(strokes, isThumbnail ? MAX_THUMBNAIL_SPRITE_COUNT : MAX_SPRITE_COUNT),
    [strokes, isThumbnail],
  );
  // The worklet's closure is copied to the UI thread, so it omits the strokes.
  const skeleton = useMemo(
    () => sprites.map(({ anchors, motion, parentIndex }) => ({ anchors, motion, parentIndex })),
    [sprites],
  );
  const frame = useDerivedValue(() => {
    const time = { loopProgress: elapsedMs.get() / LOOP_MS, intensity: intensity.get() };
    return { time, poses: getPoses(skeleton, time) };
  });
  return sprites.map((sprite) => (
    <SketchSprite key={sprite.index} sprite={sprite} frame={frame} isThumbnail={isThumbnail} />
  ));
};

export default memo(SketchRig);
