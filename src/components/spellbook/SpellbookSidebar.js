import { StyleSheet, View } from 'react-native';
import { MAX_TRUST_LEVEL } from '../../constants/limits.js';
import { findNextUnlock } from '../../rules/spellProgress.js';
import { getTrustLevel } from '../../rules/trust.js';
import useProfileStore from '../../stores/profileStore.js';
import theme from '../../styles/theme.js';
import { formatCount } from '../../utils/text.js';
import TrustGlyphArt from '../desk/art/TrustGlyphArt.js';
import AppText from '../ui/AppText.js';

const SpellbookSidebar = ({ children }) => {
  const trust = useProfileStore((state) => state.trust);
  const trustLevel = getTrustLevel(trust);
  const nextUnlock = findNextUnlock(trust);
  return (
    <>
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
  progress: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  progressText: { flex: 1, gap: 2, paddingBottom: 4 },
});

export default SpellbookSidebar;
