import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useDerivedValue, useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import useHasElapsed from '../../../hooks/useHasElapsed.js';
import useSizeClass from '../../../hooks/useSizeClass.js';
import useTimeline from '../../../hooks/useTimeline.js';
import { playSound } from '../../../services/sounds.js';
import { COMPOSITED_LAYER } from '../../../styles/compositedLayer.js';
import theme from '../../../styles/theme.js';
import AppText from '../../ui/AppText.js';
import BackButton from '../../ui/BackButton.js';
import ScreenTitle from '../../ui/ScreenTitle.js';
import BurnCounter from './BurnCounter.js';
import BurnStage from './BurnStage.js';

const BURN_DURATION_MS = 7000;
const REDUCED_MOTION_DURATION_MS = 3000;
const EXIT_DELAY_MS = 3000;

const BURNING_TEXT = { title: 'The pages\nare burning', remark: 'A librarian ought not to watch.' };
const FINISHED_TEXT = { title: 'Only ash\nis left', remark: 'We shall begin a clean leaf.' };

/** Shows in-memory `pages` burning. The archive is already deleted, so leaving early changes nothing. */
const BurnScene = ({ pages, pageCount, onExit }) => {
  const { width, height, isCompact } = useSizeClass();
  const durationMs = useReducedMotion() ? REDUCED_MOTION_DURATION_MS : BURN_DURATION_MS;
  const elapsedMs = useTimeline(durationMs);
  const progress = useDerivedValue(() => elapsedMs.get() / durationMs);
  const isFinished = useHasElapsed(durationMs);

  useEffect(() => playSound('burn'), []);

  useEffect(() => {
    if (!isFinished) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility('The archive has been burned.');
    const timer = setTimeout(onExit, EXIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFinished, onExit]);

  const isLandscape = width > height;
  const { title, remark } = isFinished ? FINISHED_TEXT : BURNING_TEXT;
  const footer = (
    <View style={isLandscape ? styles.sideFooter : [styles.footer, isCompact && styles.compactPadding]}>
      <AppText variant="script" color="replyInkOnNight" maxFontSizeMultiplier={1} style={styles.remark}>
        {remark}
      </AppText>
      <BurnCounter pageCount={pageCount} progress={progress} />
    </View>
  );

  return (
    <SafeAreaView style={[styles.scene, isLandscape && styles.row]} testID="burn-scene">
      <View style={styles.backdrop} />
      <View style={[styles.header, isLandscape && styles.sidebar, isCompact && styles.compactPadding]}>
        <BackButton label="Back to the archive" />
        <ScreenTitle
          overline="Burn archive"
          title={title}
          description="Pages, replies and exports turn to ash. His trust, his memories and your spells remain."
          style={isLandscape && styles.sideTitle}
        />
        {isLandscape && footer}
      </View>
      <BurnStage pages={pages} progress={progress} />
      {!isLandscape && footer}
      {isFinished && (
        <Pressable role="button" aria-label="Continue" onPress={onExit} style={styles.tapTarget} testID="burn-finished" />
      )}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  scene: { flex: 1, overflow: 'hidden' },
  // A layer of one colour is filled rather than copied in each frame.
  backdrop: { ...COMPOSITED_LAYER, inset: 0, backgroundColor: theme.colors.nightSunken },
  row: { flexDirection: 'row' },
  header: { gap: 24, paddingTop: 36, paddingHorizontal: 40 },
  sidebar: { width: 420, paddingRight: 0, paddingBottom: 58 },
  sideTitle: { width: 330, marginTop: 48, marginLeft: 8 },
  sideFooter: { flex: 1, maxHeight: 220, marginTop: 'auto', marginLeft: 8, justifyContent: 'space-between' },
  footer: { gap: 12, paddingTop: 12, paddingBottom: 40, paddingHorizontal: 40 },
  compactPadding: { paddingTop: 20, paddingHorizontal: 20 },
  remark: { fontSize: 31 },
  tapTarget: { position: 'absolute', inset: 0 },
});

export default BurnScene;
