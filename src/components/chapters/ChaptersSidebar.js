import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';
import HookArt from '../desk/art/HookArt.js';
import Epigraph from '../ui/Epigraph.js';
import StoryProgress from './StoryProgress.js';

const ChaptersSidebar = () => {
  const { isWide, isCompact } = useSizeClass();
  return (
    <>
      <View style={[styles.hook, isWide && styles.wideHook]} aria-hidden>
        <HookArt scale={isCompact ? 0.7 : 1} />
      </View>
      {isWide && <Epigraph text="Three volumes, like any respectable life." />}
      <StoryProgress />
    </>
  );
};

const styles = StyleSheet.create({
  hook: { position: 'absolute', top: 0, right: 8 },
  wideHook: { top: 24, right: 28 },
});

export default ChaptersSidebar;
