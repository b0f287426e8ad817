import { Image, StyleSheet } from 'react-native';
import { getMoonPose, MOON_FRAME_COUNT } from '../../../animation/memoria/memoriaPlan.js';
import moonsImage from '../../../assets/effects/memoria/moons.png';
import PosedView from '../shared/PosedView.js';

/** Shows frame `motion.frameIndex` of the strip of moon phases. */
const MoonPhase = ({ motion, clock }) => {
  const size = motion.rect.width;
  const stripStyle = { left: -motion.frameIndex * size, width: MOON_FRAME_COUNT * size, height: size };
  return (
    <PosedView clock={clock} motion={motion} getPose={getMoonPose} style={styles.frame}>
      <Image source={moonsImage} resizeMode="stretch" fadeDuration={0} style={stripStyle} />
    </PosedView>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});

export default MoonPhase;
