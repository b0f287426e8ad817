import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import RadialGlow from '../ui/RadialGlow.js';
import { AnimateVignette, AurumVignette, GlowVignette, HideVignette } from './vignettes/inkVignettes.js';
import { BloomVignette, FireVignette, MothsVignette } from './vignettes/natureVignettes.js';
import { MemoriaVignette, StarsVignette } from './vignettes/skyVignettes.js';
import { FrostVignette, GaleVignette, MistVignette, RainVignette } from './vignettes/weatherVignettes.js';

// Each vignette is drawn in a square of this side, centred on the origin.
const SIZE = 120;

const VIGNETTES = {
  rain: { Art: RainVignette, glowColor: '#4a6aa8' },
  glow: { Art: GlowVignette, glowColor: '#ffb95f' },
  hide: { Art: HideVignette, glowColor: '#2d3654' },
  bloom: { Art: BloomVignette, glowColor: '#8f4a68' },
  fire: { Art: FireVignette, glowColor: '#e0590f' },
  animate: { Art: AnimateVignette, glowColor: '#3f4f86' },
  frost: { Art: FrostVignette, glowColor: '#4f8fb8' },
  mist: { Art: MistVignette, glowColor: '#6d7a99' },
  moths: { Art: MothsVignette, glowColor: '#75694a' },
  gale: { Art: GaleVignette, glowColor: '#35686c' },
  stars: { Art: StarsVignette, glowColor: '#35509c' },
  memoria: { Art: MemoriaVignette, glowColor: '#554a86' },
  aurum: { Art: AurumVignette, glowColor: '#a67c2e' },
};

const SpellVignette = ({ effect, scale = 1, style }) => {
  const { Art, glowColor } = VIGNETTES[effect];
  return (
    <View style={style} aria-hidden>
      <RadialGlow color={glowColor} opacity={0.7} style={styles.glow} />
      <View>
        <Svg width={SIZE * scale} height={SIZE * scale} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
          <G fill="none" strokeLinecap="round" strokeLinejoin="round"><Art /></G>
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  glow: { left: '-70%', top: '-65%', width: '240%', height: '240%' },
});

export default memo(SpellVignette);
