import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createBurnPlan } from '../../animation/burn/burnPlan.js';
import { getSheetOutlinePath } from '../../animation/burn/sheetOutline.js';
import ashFlake0 from '../../assets/burn/ashFlake0.png';
import ashFlake1 from '../../assets/burn/ashFlake1.png';
import ashFlake2 from '../../assets/burn/ashFlake2.png';
import ashFlake3 from '../../assets/burn/ashFlake3.png';
import sparkImage from '../../assets/burn/spark.png';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';
import BurnHole from './BurnHole.js';
import FireFront from './FireFront.js';
import Flame from './Flame.js';
import FrontClip from './FrontClip.js';
import Particle from './Particle.js';
import SheetPaper from './SheetPaper.js';

const ASH_IMAGES = [ashFlake0, ashFlake1, ashFlake2, ashFlake3];

/**
 * A sheet of paper that burns away as the shared value `progress` goes from 0 to 1, linearly over about 4 to 7 seconds.
 * `children` are SVG elements in sheet coordinates. They are drawn once: only the narrow ember contours are redrawn.
 * Flames and particles overflow the sheet's bounds. `frontAngle` (0 to 0.5 radians) starts the fire at the bottom-left
 * corner instead of along the bottom; it costs more per frame, so leave it at 0 for a full-screen sheet.
 */
const BurningSheet = ({ width, height, progress, seed, frontAngle = 0, cornerRadius = 0, style, children }) => {
  const plan = useMemo(() => createBurnPlan({ width, height, frontAngle, seed }), [width, height, frontAngle, seed]);
  const { geometry, holes } = plan;
  const burnProps = { geometry, progress };

  return (
    <View style={[styles.sheet, { width, height }, style]} aria-hidden>
      <View style={styles.bounds}>
        <FrontClip {...burnProps}>
          <SheetPaper
            geometry={geometry}
            region={{ left: 0, top: 0, width, height }}
            outlinePath={getSheetOutlinePath(geometry, holes, cornerRadius)}
          >
            {children}
          </SheetPaper>
          {holes.map((hole, index) => <BurnHole key={index} hole={hole} {...burnProps}>{children}</BurnHole>)}
        </FrontClip>
        <FireFront bandOffset={plan.bandOffset} {...burnProps} />
      </View>
      {plan.ashFlakes.map((flake, index) => (
        <Particle key={index} particle={flake} image={ASH_IMAGES[index % ASH_IMAGES.length]} {...burnProps} />
      ))}
      {plan.flames.map((flame) => (
        <Flame key={flame.anchorIndex} flame={flame} layerStyle={COMPOSITED_LAYER} {...burnProps} />
      ))}
      {plan.sparks.map((spark, index) => <Particle key={index} particle={spark} image={sparkImage} {...burnProps} />)}
    </View>
  );
};

const styles = StyleSheet.create({
  sheet: { pointerEvents: 'none' },
  bounds: { flex: 1, overflow: 'hidden' },
});

export default BurningSheet;
