import { StyleSheet, View } from 'react-native';
import { MAX_TRUST_LEVEL } from '../../constants/limits.js';
import useSizeClass from '../../hooks/useSizeClass.js';
import { findNextUnlock } from '../../rules/spellProgress.js';
import { getTrustLevel } from '../../rules/trust.js';
import useProfileStore from '../../stores/profileStore.js';
import theme from '../../styles/theme.js';
import { formatCount } from '../../utils/text.js';
import RibbonArt from '../desk/art/RibbonArt.js';
import TrustGlyphArt from '../desk/art/TrustGlyphArt.js';
import AppText from '../ui/AppText.js';

const SpellbookSidebar = ({ children }) => {
  const { isWide, isCompact } = useSizeClass();
  const trust = useProfileStore((state) => state.trust);
  const trustLevel = getTrustLevel(trust);
  const nextUnlock = findNextUnlock(trust);
  return (
    <>
      <View style={[styles.ribbon, !isWide && styles.headerRibbon]} aria-hidden>
        <RibbonArt scale={isCompact ? 0.8 : 1} />
      </View>
      <View accessible style={styles.progress} testID="spell-progress">
        <TrustGlyphArt level={trustLevel} discColor={theme.colors.nightSunken} />
        <View style={styles.progressText}>
          <AppText variant="subheading">Trust {trustLevel} of {MAX_TRUST_LEVEL}</AppText>
          <AppText variant="caption" color="textMuted">
            {nextUnlock
              ? `${formatCount(nextUnlock.remainingPoints, 'more point')} to learn ${nextUnlock.word}`
              : 'He has taught you all thirteen'}
          </AppText>
        </View>
      </View>
      {children}
    </>
  );
};

const styles = StyleSheet.create({
  ribbon: { position: 'absolute', top: -40, right: 22, pointerEvents: 'none' },
  headerRibbon: { top: -60, right: 8 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  progressText: { flex: 1, gap: 2, paddingBottom: 4 },
});

export default SpellbookSidebar;
