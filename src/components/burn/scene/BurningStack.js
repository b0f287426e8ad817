import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createBurnPlan } from '../../../animation/burn/burnPlan.js';
import FireSprites from '../FireSprites.js';
import PerforatedPaper from '../PerforatedPaper.js';
import Firelight from './Firelight.js';
import PageContent from './PageContent.js';
import RotatedSheet from './RotatedSheet.js';
import StackFronts from './StackFronts.js';
import StackMatte from './StackMatte.js';

const FRONT_ANGLE = 0.44;
// The sheets in the top sheet's shadow, from the upper one down.
const COVERED_SHEET_COLORS = ['#8a6840', '#6b4c2b'];

/**
 * Burns a stack of `pages` from its bottom-left corner. Clipping rotated sheets along a diagonal would redraw them in
 * every frame, so they are drawn once, StackFronts paints over them, and StackMatte trims it to their outline.
 */
const BurningStack = ({ pages, layout, progress }) => {
  const { sheetBox: { width, height }, cornerRadius, overhang, scale } = layout;
  const [topPage, ...coveredPages] = pages;
  const sheetCount = pages.length;
  const plan = useMemo(
    () => createBurnPlan({ width, height, overhang, sheetCount, frontAngle: FRONT_ANGLE, seed: topPage.id }),
    [width, height, overhang, sheetCount, topPage.id],
  );

  return (
    <>
      {coveredPages.map((page, index) => (
        <RotatedSheet key={page.id} index={index + 1}>
          <Svg width={width} height={height}>
            <Rect width={width} height={height} rx={cornerRadius} fill={COVERED_SHEET_COLORS[index]} />
            {/* Little of a covered page shows, so its reply, the costliest part to draw, is left out. */}
            <PageContent page={{ ...page, replyText: '' }} scale={scale} />
          </Svg>
        </RotatedSheet>
      )).reverse()}
      <RotatedSheet index={0}>
        <PerforatedPaper plan={plan} progress={progress} cornerRadius={cornerRadius}>
          <PageContent page={topPage} scale={scale} />
        </PerforatedPaper>
      </RotatedSheet>
      <View style={[styles.clip, { inset: -overhang, padding: overhang }]}>
        <StackFronts plan={plan} coveredSheetColors={COVERED_SHEET_COLORS} progress={progress} />
      </View>
      <StackMatte layout={layout} sheetCount={sheetCount} />
      <Firelight />
      <FireSprites plan={plan} progress={progress} />
    </>
  );
};

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
});

export default BurningStack;
