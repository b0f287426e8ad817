import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { FRONT_SPACING } from '../../../animation/burn/frontGeometry.js';
import theme from '../../../styles/theme.js';
import BandRectangle from '../BandRectangle.js';
import EmberEdge from '../EmberEdge.js';
import FrontLayer from '../FrontLayer.js';
import ScorchBand from '../ScorchBand.js';

/**
 * Paints over the stack behind its first front: a strip of each lower sheet up to that sheet's front, and then the
 * background. The lowest edge changes shape, so it has a layer apart from the bands, which are drawn once.
 */
const StackFronts = ({ plan: { geometry, fronts }, coveredSheetColors, progress }) => {
  const [lowestFront, ...upperFronts] = [...fronts].reverse();
  const travelDistance = geometry.startY - geometry.endY;
  const burntSize = { width: geometry.span + 2 * travelDistance * Math.sin(geometry.angle), height: travelDistance };

  return (
    <View style={styles.sheetBox}>
      <FrontLayer geometry={geometry} progress={progress}>
        <BandRectangle geometry={geometry} top={0} {...burntSize} style={styles.background}>
          {coveredSheetColors.slice(0, upperFronts.length).map((backgroundColor) => (
            <View key={backgroundColor} style={{ height: FRONT_SPACING * geometry.scale, backgroundColor }} />
          ))}
        </BandRectangle>
        <EmberEdge front={lowestFront} progress={progress} />
      </FrontLayer>
      <FrontLayer geometry={geometry} progress={progress}>
        <ScorchBand front={lowestFront} />
        {upperFronts.map((front, index) => (
          <Fragment key={index}>
            <EmberEdge front={front} progress={progress} />
            <ScorchBand front={front} />
          </Fragment>
        ))}
      </FrontLayer>
    </View>
  );
};

const styles = StyleSheet.create({
  sheetBox: { flex: 1 },
  background: { backgroundColor: theme.colors.nightSunken },
});

export default StackFronts;
