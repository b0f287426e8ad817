import { Image, StyleSheet, View } from 'react-native';
import { getMoonPose, MOON_FRAME_COUNT } from '../../../animation/memoria/memoriaPlan.js';
import moonsImage from '../../../assets/effects/memoria/moons.png';
import theme from '../../../styles/theme.js';
import RadialGlow from '../../ui/RadialGlow.js';
import PosedView from '../shared/PosedView.js';

/** Shows frame `motion.frameIndex` of the strip of moon phases. */
const MoonPhase = ({ motion, clock }) => {
  const size = motion.rect.width;
  const stripStyle = { left: -motion.frameIndex * size, width: MOON_FRAME_COUNT * size, height: size };
  return (
    <PosedView clock={clock} motion={motion} getPose={getMoonPose}>
      <RadialGlow color={theme.colors.text} opacity={0.6} style={styles.glow} />
      <View style={styles.frame}>
        <Image source={moonsImage} resizeMode="stretch" fadeDuration={0} style={stripStyle} />
      </View>
    </PosedView>
  );
};

const styles = StyleSheet.create({
  glow: { left: '-60%', top: '-60%', width: '220%', height: '220%' },
  frame: { overflow: 'hidden' },
});

export default MoonPhase;
