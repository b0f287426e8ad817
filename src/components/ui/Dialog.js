import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from './AppText.js';

/** A modal card, shown while it is mounted. A tap outside does not close it, so typed text is never dropped. */
const Dialog = ({ title, overline, actions, onClose, children, testID }) => (
  <Modal
    transparent
    animationType="fade"
    supportedOrientations={['portrait', 'landscape']}
    onRequestClose={onClose}
    aria-label={title}
  >
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
        <View style={styles.card} testID={testID}>
          {overline && <AppText variant="overline" color="amber">{overline}</AppText>}
          <AppText variant="heading" role="heading" aria-level={2}>{title}</AppText>
          {children}
          <View style={styles.actions}>{actions}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  </Modal>
);

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: theme.colors.scrim },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16, paddingVertical: 48 },
  card: {
    width: '100%',
    maxWidth: 560,
    padding: 28,
    gap: 14,
    borderRadius: theme.radius.large,
    backgroundColor: theme.colors.nightMid,
    boxShadow: theme.shadows.onNight,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 12, marginTop: 10 },
});

export default Dialog;
