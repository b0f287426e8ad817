import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Mask, Rect } from 'react-native-svg';
import { SHEET_ROTATIONS } from '../../../animation/burn/stackLayout.js';
import theme from '../../../styles/theme.js';

// The matte is this much larger than the clip below it, so that pixel rounding leaves no seam between them.
const BLEED = 2;

/** Paints the background colour over everything around the outline of the stack, as far as `layout.overhang`. */
const StackMatte = ({ layout: { sheetBox: { width, height }, cornerRadius, overhang }, sheetCount }) => {
  const maskId = useId();
  const margin = overhang + BLEED;
  const area = { x: -margin, y: -margin, width: width + 2 * margin, height: height + 2 * margin };

  return (
    <View style={[styles.matte, { inset: -margin }]}>
      <Svg width={area.width} height={area.height} viewBox={`${area.x} ${area.y} ${area.width} ${area.height}`}>
        <Defs>
          <Mask id={maskId} maskUnits="userSpaceOnUse" {...area}>
            <Rect {...area} fill="white" />
            {SHEET_ROTATIONS.slice(0, sheetCount).map((rotation) => (
              <Rect
                key={rotation}
                width={width}
                height={height}
                rx={cornerRadius}
                transform={`rotate(${rotation} ${width / 2} ${height / 2})`}
                fill="black"
              />
            ))}
          </Mask>
        </Defs>
        <Rect {...area} fill={theme.colors.nightSunken} mask={`url(#${maskId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  matte: { position: 'absolute' },
});

export default StackMatte;
