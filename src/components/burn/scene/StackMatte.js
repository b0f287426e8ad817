import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { getStackOutline } from '../../../animation/burn/stackOutline.js';
import theme from '../../../styles/theme.js';
import CroppedSvg from '../../ink/CroppedSvg.js';

// The matte is this much larger than the clip below it, so that pixel rounding leaves no seam between them.
const BLEED = 2;

/** Paints the background colour over everything around the outline of the stack, as far as `layout.overhang`. */
const StackMatte = ({ layout, sheetCount }) => {
  const { width, height } = layout.sheetBox;
  const margin = layout.overhang + BLEED;
  const rect = { left: -margin, top: -margin, width: width + 2 * margin, height: height + 2 * margin };
  const borderPath = `M${rect.left} ${rect.top}h${rect.width}v${rect.height}h${-rect.width}z`;
  const outlinePoints = getStackOutline(layout, sheetCount).map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`);

  return (
    <View style={[styles.matte, rect]}>
      <CroppedSvg rect={rect}>
        <Path d={`${borderPath}M${outlinePoints.join('L')}z`} fillRule="evenodd" fill={theme.colors.nightSunken} />
      </CroppedSvg>
    </View>
  );
};

const styles = StyleSheet.create({
  matte: { position: 'absolute' },
});

export default StackMatte;
