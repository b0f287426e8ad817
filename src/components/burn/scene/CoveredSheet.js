import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createBurnPlan } from '../../../animation/burn/burnPlan.js';
import FireFront from '../FireFront.js';
import Flame from '../Flame.js';
import FrontClip from '../FrontClip.js';
import { getLayerStyle } from '../layerStyles.js';

/** A cheaper BurningSheet for a page that lies in another's shadow: flat `color`, and no holes or particles. */
const CoveredSheet = ({
  width,
  height,
  progress,
  seed,
  frontAngle,
  cornerRadius,
  color,
  hasFlames,
  style,
  children,
}) => {
  const plan = useMemo(() => createBurnPlan({ width, height, frontAngle, seed }), [width, height, frontAngle, seed]);
  const burnProps = { geometry: plan.geometry, progress };

  return (
    <View style={[{ width, height }, style]}>
      <View style={styles.bounds}>
        <FrontClip {...burnProps}>
          <Svg width={width} height={height}>
            <Rect width={width} height={height} rx={cornerRadius} fill={color} />
            {children}
          </Svg>
        </FrontClip>
        <FireFront bandOffset={plan.bandOffset} {...burnProps} />
      </View>
      {hasFlames && plan.flames.map((flame) => (
        <Flame key={flame.anchorIndex} flame={flame} layerStyle={getLayerStyle(plan.geometry)} {...burnProps} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bounds: { flex: 1, overflow: 'hidden' },
});

export default CoveredSheet;
