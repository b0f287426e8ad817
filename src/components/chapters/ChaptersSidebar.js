import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';
import HookArt from '../desk/art/HookArt.js';
import AppText from '../ui/AppText.js';
import StoryProgress from './StoryProgress.js';

const ChaptersSidebar = () => {
  const { isWide, isCompact } = useSizeClass();
  return (
    <>
      <View style={[styles.hook, isWide && styles.wideHook]} aria-hidden>
        <HookArt scale={isCompact ? 0.7 : 1} />
      </View>
      {isWide && (
        <View style={styles.quotation}>
          <AppText variant="script" color="replyInkOnNight">Three volumes, like any respectable life.</AppText>
          <AppText variant="overline" color="textMuted">A. T. Vell</AppText>
        </View>
      )}
      <StoryProgress />
    </>
  );
};

const styles = StyleSheet.create({
  hook: { position: 'absolute', top: 0, right: 8 },
  wideHook: { top: 24, right: 28 },
  quotation: { gap: 12, marginTop: 28, marginLeft: 8 },
});

export default ChaptersSidebar;
