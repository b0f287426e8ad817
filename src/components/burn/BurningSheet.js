import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createBurnPlan } from '../../animation/burn/burnPlan.js';
import { COMPOSITING_HINT } from '../../styles/compositedLayer.js';
import EmberEdge from './EmberEdge.js';
import FireSprites from './FireSprites.js';
import FrontClip from './FrontClip.js';
import FrontLayer from './FrontLayer.js';
import PerforatedPaper from './PerforatedPaper.js';
import ScorchBand from './ScorchBand.js';

/**
 * A sheet of paper that burns away from the bottom, revealing what is behind it, as the shared value `progress` goes
 * from 0 to 1, linearly over about 4 to 7 seconds. `children` are SVG elements in sheet coordinates. They are drawn
 * once: only the narrow ember contours are redrawn.
 */
const BurningSheet = ({ width, height, progress, seed, children }) => {
  const plan = useMemo(() => createBurnPlan({ width, height, seed }), [width, height, seed]);

  return (
    <View style={[styles.sheet, { width, height }]} aria-hidden>
      <View style={styles.bounds}>
        <FrontClip geometry={plan.geometry} progress={progress}>
          <PerforatedPaper plan={plan} progress={progress} holeStyle={COMPOSITING_HINT}>{children}</PerforatedPaper>
        </FrontClip>
        <FrontLayer geometry={plan.geometry} progress={progress}>
          <EmberEdge front={plan.fronts[0]} progress={progress} />
          <ScorchBand front={plan.fronts[0]} />
        </FrontLayer>
      </View>
      <FireSprites plan={plan} progress={progress} />
    </View>
  );
};

const styles = StyleSheet.create({
  sheet: { pointerEvents: 'none' },
  bounds: { flex: 1, overflow: 'hidden' },
});

export default BurningSheet;
