import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

const FALLOFF = [[0, 1], [0.15, 0.72], [0.3, 0.49], [0.5, 0.25], [0.7, 0.09], [0.85, 0.02], [1, 0]];

/** A soft light, stretched to the width and height given in `style`. `color` is a colour value. */
const RadialGlow = ({ color, opacity = 1, style }) => {
  const gradientId = useId();
  return (
    <View style={[styles.container, style]} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            {FALLOFF.map(([offset, alpha]) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={alpha * opacity} />
            ))}
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'none' },
});

export default RadialGlow;
