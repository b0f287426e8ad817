import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FLAME } from '../../animation/burn/assetMetrics.js';
import { getFlameState } from '../../animation/burn/burnFrame.js';
import contours from '../../assets/burn/contours.json';
import flame0 from '../../assets/burn/flame0.png';
import flame1 from '../../assets/burn/flame1.png';
import flame2 from '../../assets/burn/flame2.png';
import flame3 from '../../assets/burn/flame3.png';
import flame4 from '../../assets/burn/flame4.png';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';
import RotatedImage from '../ui/RotatedImage.js';

const FLAME_IMAGES = [flame0, flame1, flame2, flame3, flame4];

const Flame = ({ front: { geometry, frameCount }, flame, progress }) => {
  const anchorYs = contours.flameAnchorYs[flame.anchorIndex].slice(0, frameCount);
  const width = FLAME.width * geometry.scale;
  const height = FLAME.heights[flame.variant] * geometry.scale;
  const base = { x: width / 2, y: height - FLAME.baseDepth * geometry.scale };
  const box = { left: -base.x, top: -base.y, width, height, transformOrigin: [base.x, base.y, 0] };
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scaleX, scaleY, opacity } = getFlameState(geometry, flame, anchorYs, progress.get());
    return { opacity, transform: [{ translateX: x }, { translateY: y }, { scaleX }, { scaleY }] };
  });

  return (
    <Animated.View style={[COMPOSITED_LAYER, box, animatedStyle]}>
      <RotatedImage image={FLAME_IMAGES[flame.variant]} angle={geometry.angle / 2} pivot={base} />
    </Animated.View>
  );
};

export default Flame;
