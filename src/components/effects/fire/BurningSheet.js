import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createBurnPlan } from '../../../animation/burn/burnPlan.js';
import { COMPOSITING_HINT } from '../../../styles/compositedLayer.js';
import theme from '../../../styles/theme.js';
import BurnHole from '../../burn/BurnHole.js';
import EmberEdge from '../../burn/EmberEdge.js';
import FireSprites from '../../burn/FireSprites.js';
import FrontLayer from '../../burn/FrontLayer.js';
import ScorchBand from '../../burn/ScorchBand.js';
import FrontClip from './FrontClip.js';

/**
 * Burns `children` away from the bottom as the shared value `progress` goes from 0 to 1. The burning page and the
 * fresh one have the same paper, so none is drawn here.
 */
const BurningSheet = ({ width, height, progress, seed, children }) => {
  const plan = useMemo(() => createBurnPlan({ width, height, seed }), [width, height, seed]);
  const { geometry, holes, fronts: [front] } = plan;

  return (
    <View style={styles.sheet} aria-hidden>
      <FrontClip geometry={geometry} progress={progress}>
        {children}
        {holes.map((hole, index) => (
          <BurnHole
            key={index}
            geometry={geometry}
            hole={hole}
            progress={progress}
            openingColor={theme.colors.paper}
            style={COMPOSITING_HINT}
          />
        ))}
      </FrontClip>
      <FrontLayer geometry={geometry} progress={progress}>
        <EmberEdge front={front} progress={progress} />
        <ScorchBand front={front} />
      </FrontLayer>
      <FireSprites plan={plan} progress={progress} />
    </View>
  );
};

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

export default BurningSheet;
