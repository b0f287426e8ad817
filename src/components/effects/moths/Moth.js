import { Image, StyleSheet, View } from 'react-native';
import { getMothPose, getWingsPose } from '../../../animation/effects/moths.js';
import bodyImage from '../../../assets/effects/moths/body.png';
import InkPreview from '../../ink/InkPreview.js';
import PosedView from '../shared/PosedView.js';

/** A moth whose forewings carry the strokes that it was folded from. */
const Moth = ({ moth: { strokes, motion }, wingsImage, clock }) => {
  const size = motion.rect.width;
  const wingsMotion = { rect: { left: 0, top: 0, width: size, height: size }, phase: motion.phase };
  const marking = <InkPreview strokes={strokes} maxWidth={0.32 * size} maxHeight={0.22 * size} />;
  return (
    <PosedView clock={clock} motion={motion} getPose={getMothPose}>
      <PosedView clock={clock} motion={wingsMotion} getPose={getWingsPose}>
        <Image source={wingsImage} fadeDuration={0} style={styles.image} />
        <View style={[styles.marking, styles.leftMarking]}>{marking}</View>
        <View style={[styles.marking, styles.rightMarking]}>{marking}</View>
      </PosedView>
      <Image source={bodyImage} resizeMode="contain" fadeDuration={0} style={styles.body} />
    </PosedView>
  );
};

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
  body: { position: 'absolute', left: '34%', top: '19%', width: '32%', height: '62%' },
  marking: {
    position: 'absolute',
    top: '30%',
    width: '32%',
    height: '22%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  leftMarking: { left: '12%', transform: [{ scaleX: -1 }, { rotate: '-18deg' }] },
  rightMarking: { right: '12%', transform: [{ rotate: '-18deg' }] },
});

export default Moth;
