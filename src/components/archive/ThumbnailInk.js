import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { joinCentreLinePaths } from '../../ink/strokePaths.js';
import { layoutHandwriting, layoutSketch } from '../../rules/archive/thumbnailLayout.js';
import theme from '../../styles/theme.js';
import LivingSketch from '../livingSketch/LivingSketch.js';

// Room for ascenders and descenders outside the box.
const BLEED = 8;
const HANDWRITING_STROKE_WIDTH = 1;
const SKETCH_STROKE_WIDTH = 1.4;

/** Draws centre lines of a fixed width, because scaled-down pen outlines would be too faint to read. */
const ThumbnailInk = ({ strokes, width, height, lineCount, isAnimated }) => {
  const sketchStrokes = strokes.filter(({ isSketch }) => isSketch);
  const hasSketch = sketchStrokes.length > 0;
  if (hasSketch && isAnimated) {
    return <LivingSketch strokes={sketchStrokes} width={width} height={height} />;
  }
  const placements = hasSketch
    ? [layoutSketch(sketchStrokes, { width, height })]
    : layoutHandwriting(strokes, { width, height, lineCount });
  return (
    <Svg width={width + 2 * BLEED} height={height + 2 * BLEED} style={styles.svg}>
      {placements.map((placement) => (
        <Path
          key={placement.strokes[0].id}
          d={joinCentreLinePaths(placement.strokes)}
          transform={`translate(${placement.x + BLEED} ${placement.y + BLEED}) scale(${placement.scale})`}
          fill="none"
          stroke={theme.colors.userInk}
          strokeWidth={(hasSketch ? SKETCH_STROKE_WIDTH : HANDWRITING_STROKE_WIDTH) / placement.scale}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
};

const styles = StyleSheet.create({
  svg: { position: 'absolute', left: -BLEED, top: -BLEED },
});

export default memo(ThumbnailInk);
