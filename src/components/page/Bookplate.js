import { StyleSheet, View } from 'react-native';
import { PRIVACY_NOTE } from '../../content/privacy.js';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';

/** The privacy notice of the first page. It lies under the ink and takes no pointers, so the whole page is writable. */
const Bookplate = ({ layout }) => (
  <View style={[styles.area, layout.contentRect]}>
    <View style={styles.outerFrame} testID="bookplate">
      <View style={[styles.innerFrame, layout.isCompact && styles.compactFrame]}>
        <AppText variant="overline" color="paperLabel">Ex libris · Inkwake</AppText>
        <AppText variant="script" color="replyInk" maxFontSizeMultiplier={1.2} style={styles.centered}>
          Write a line, seal it, and I shall answer.
        </AppText>
        <AppText variant="caption" color="paperLabel" maxFontSizeMultiplier={1.5} style={styles.centered}>
          {PRIVACY_NOTE.join(' ')}
        </AppText>
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  area: { position: 'absolute', alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'none' },
  outerFrame: { maxWidth: 640, padding: 4, borderWidth: 2, borderRadius: 10, borderColor: theme.colors.paperEdge },
  innerFrame: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 32,
    paddingVertical: 20,
    borderWidth: 1,
    borderRadius: 6,
    borderColor: theme.colors.paperEdge,
  },
  compactFrame: { paddingHorizontal: 12, paddingVertical: 12 },
  centered: { alignSelf: 'stretch', textAlign: 'center' },
});

export default Bookplate;
