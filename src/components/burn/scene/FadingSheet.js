import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getSheetOutlinePath } from '../../../animation/burn/sheetOutline.js';
import theme from '../../../styles/theme.js';
import { getProgress } from '../../../utils/math.js';
import SheetPaper from '../SheetPaper.js';

const SCORCH_COLOR = '#451a00';

/** A sheet that darkens and fades without moving. */
const FadingSheet = ({ width, height, progress, cornerRadius, children }) => {
  const size = { width, height };
  const sheetStyle = useAnimatedStyle(() => ({ opacity: 1 - getProgress(progress.get(), 0.6, 1) }));
  const charStyle = useAnimatedStyle(() => ({ opacity: getProgress(progress.get(), 0.15, 0.8) }));

  return (
    <Animated.View style={[size, sheetStyle]} needsOffscreenAlphaCompositing>
      <SheetPaper
        geometry={size}
        region={{ left: 0, top: 0, ...size }}
        outlinePath={getSheetOutlinePath(size, [], cornerRadius)}
      >
        {children}
      </SheetPaper>
      <Animated.View style={[styles.char, { borderRadius: cornerRadius }, charStyle]} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  char: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: theme.colors.ember,
    backgroundColor: SCORCH_COLOR,
  },
});

export default FadingSheet;
