import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import theme from '../../styles/theme.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const LAYERS = [
  { fill: theme.colors.char, stroke: '#e8400a', strokeOpacity: 0.26, strokeWidth: 9 },
  { fill: 'none', stroke: theme.colors.ember, strokeWidth: 3.2 },
  { fill: 'none', stroke: '#ffe2a0', strokeWidth: 1.1 },
];

const ContourLayer = ({ paths, frameIndex, ...pathProps }) => {
  const animatedProps = useAnimatedProps(() => ({ d: paths[frameIndex.get()] }));
  return <AnimatedPath {...pathProps} animatedProps={animatedProps} fillRule="evenodd" strokeLinejoin="bevel" />;
};

/** SVG elements: char with a glowing outline. The shared value `frameIndex` selects one of `paths`. */
const EmberContour = ({ paths, frameIndex }) => LAYERS.map((layer) => (
  <ContourLayer key={layer.stroke} paths={paths} frameIndex={frameIndex} {...layer} />
));

export default EmberContour;
