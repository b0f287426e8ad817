import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import paperImage from '../../assets/images/paper.jpg';
import theme from '../../styles/theme.js';
import Gradient from '../ui/Gradient.js';
import { getFoldToPageTransform, getPageToFoldTransform } from './foldTransforms.js';

const { paperShadow, paperLight } = theme.colors;

// The lifted paper rolls over a cylinder. Each band shows `paperLength` of it, starting `paperStart` past the fold,
// foreshortened to `width` and laid `offset` back from the fold. The last band lies flat.
const listBands = (reach) => [
  { paperStart: 0, paperLength: 44, offset: 0, width: 12 },
  { paperStart: 44, paperLength: 52, offset: 12, width: 34 },
  { paperStart: 96, paperLength: reach, offset: 46, width: reach, isTextured: true },
];

const GRADIENT_OVERLAP = 6;
const CYLINDER_SHADING = {
  width: 340,
  colors: [
    `${paperShadow}8c`,
    `${paperShadow}33`,
    `${paperShadow}00`,
    `${paperLight}00`,
    `${paperLight}cc`,
    `${paperLight}00`,
  ],
  locations: [0, 0.14, 0.27, 0.27, 0.42, 1],
};
const CAST_SHADOW = {
  width: 170,
  colors: [`${paperShadow}99`, `${paperShadow}33`, `${paperShadow}00`],
  locations: [0, 0.3, 1],
};

const FoldGradient = ({ fold, reach, width, colors, locations }) => {
  const style = useAnimatedStyle(() => ({
    transform: [...getFoldToPageTransform(fold.get()), { translateX: -GRADIENT_OVERLAP }, { translateY: -reach / 2 }],
  }));
  return (
    <Animated.View style={[styles.layer, { width, height: reach }, style]}>
      <Gradient colors={colors} locations={locations} direction="right" />
    </Animated.View>
  );
};

const Band = ({ fold, band, width, height }) => {
  const reach = width + height;
  const clipStyle = useAnimatedStyle(() => ({
    transform: [
      ...getFoldToPageTransform(fold.get()),
      { translateX: -band.offset - band.width },
      { translateY: -reach },
    ],
  }));
  const paperStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: band.width },
      { translateY: reach },
      { scaleX: -band.width / band.paperLength },
      { translateX: -band.paperStart },
      ...getPageToFoldTransform(fold.get()),
    ],
  }));

  // The clip is one point wider than the band, so that neighbouring bands overlap and show no seam.
  return (
    <Animated.View style={[styles.layer, styles.clip, { width: band.width + 1, height: 2 * reach }, clipStyle]}>
      <Animated.View style={[styles.layer, styles.clip, styles.paper, { width, height }, paperStyle]}>
        {band.isTextured && (
          <Image source={paperImage} resizeMode="stretch" fadeDuration={0} style={{ width, height }} />
        )}
        <FoldGradient fold={fold} reach={reach} {...CYLINDER_SHADING} />
      </Animated.View>
    </Animated.View>
  );
};

/** The back of the lifted part of the sheet, and its shadow on the page below. */
const SheetBack = ({ fold, width, height }) => (
  <View style={styles.container} aria-hidden testID="page-curl">
    <FoldGradient fold={fold} reach={width + height} {...CAST_SHADOW} />
    {listBands(width + height).map((band) => (
      <Band key={band.offset} fold={fold} band={band} width={width} height={height} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: '0% 0%' },
  clip: { overflow: 'hidden' },
  paper: {
    backgroundColor: theme.colors.paper,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: `${paperShadow}59`,
  },
});

export default SheetBack;
