import { range } from 'es-toolkit';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';
import useFlicker from './useFlicker.js';

const UPDATES_PER_SECOND = 12;
const TINT = { fill: '#ff8a00', fillOpacity: 0.12 };

// A stop is [offset, colour, opacity]. The shade falls off steeply, so that it ends before the page's labels begin.
const SHADE_STOPS = range(11).map((step) => [step / 10, '#240c00', 0.72 * (1 - step / 10) ** 3]);
const GLOW_STOPS = [[0, '#ffd98a', 0.5], [0.35, '#ffc060', 0.16], [1, '#ffb347', 0]];
const SHADED_EDGES = {
  left: { x1: 0, y1: 0, x2: 0.16, y2: 0 },
  right: { x1: 1, y1: 0, x2: 0.84, y2: 0 },
  top: { x1: 0, y1: 0, x2: 0, y2: 0.12 },
  bottom: { x1: 0, y1: 1, x2: 0, y2: 0.87 },
};

const renderStops = (stops) => stops.map(([offset, color, opacity]) => (
  <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
));

/** Warm light from the circle `source`, with darkened edges. It is drawn once, and flickers by opacity alone. */
const Candlelight = ({ source }) => {
  const idPrefix = useId();
  const flicker = useFlicker(UPDATES_PER_SECOND);
  const flickerStyle = useAnimatedStyle(() => ({ opacity: 0.9 - 0.1 * flicker.get() }));

  return (
    <Animated.View style={[COMPOSITED_LAYER, styles.overlay, flickerStyle]} aria-hidden testID="candlelight">
      <Svg width="100%" height="100%">
        <Defs>
          {Object.entries(SHADED_EDGES).map(([edge, vector]) => (
            <LinearGradient key={edge} id={idPrefix + edge} {...vector}>{renderStops(SHADE_STOPS)}</LinearGradient>
          ))}
          <RadialGradient id={`${idPrefix}glow`}>{renderStops(GLOW_STOPS)}</RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" {...TINT} />
        {Object.keys(SHADED_EDGES).map((edge) => (
          <Rect key={edge} width="100%" height="100%" fill={`url(#${idPrefix}${edge})`} />
        ))}
        <Circle cx={source.x} cy={source.y} r={source.radius} fill={`url(#${idPrefix}glow)`} />
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  // Below its siblings, the desk's controls, which keep their own colours.
  overlay: { inset: 0, zIndex: -1, pointerEvents: 'none' },
});

export default Candlelight;
