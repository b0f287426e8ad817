import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { getCentredRect } from '../../../animation/effects/placement.js';
import { getMoonPath } from '../../../animation/stars/skyPaths.js';
import skyImage from '../../../assets/effects/stars/sky.png';
import theme from '../../../styles/theme.js';
import RadialGlow from '../../ui/RadialGlow.js';

const MOON_RADIUS = 24;
const MOON_GLOW_RADIUS = 110;

/** The static part of the sky. `plan` is the result of createSkyPlan. */
const NightSky = ({ plan, layout: { width, height, contentRect } }) => {
  const moonX = contentRect.left + 0.76 * contentRect.width;
  const moonY = 0.66 * contentRect.top;
  const glowRect = getCentredRect({ x: moonX, y: moonY }, 2 * MOON_GLOW_RADIUS);
  return (
    <>
      <Image source={skyImage} resizeMode="stretch" fadeDuration={0} style={{ width, height }} />
      <RadialGlow color={theme.colors.text} opacity={0.3} style={glowRect} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Path d={plan.graticulePath} fill="none" stroke={theme.colors.brass} strokeOpacity={0.13} />
          {plan.starField.map(({ path, color }) => <Path key={color} d={path} fill={color} />)}
          <G transform={`translate(${moonX} ${moonY}) rotate(28)`}>
            <Circle r={MOON_RADIUS} fill={theme.colors.nightHighest} />
            <Path d={getMoonPath(0, 0, MOON_RADIUS, 0.17)} fill={theme.colors.paperLight} />
          </G>
          <Path d={plan.buildingsPath} fill={theme.colors.nightSunken} />
          <Path d={plan.windowsPath} fill={theme.colors.amber} />
        </Svg>
      </View>
    </>
  );
};

export default memo(NightSky);
