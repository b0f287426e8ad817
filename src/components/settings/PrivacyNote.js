import { StyleSheet, View } from 'react-native';
import { PRIVACY_NOTE } from '../../content/privacy.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Panel from '../ui/Panel.js';

const PrivacyNote = () => (
  <Panel style={styles.panel}>
    <Icon name="shield-lock-outline" color="amber" />
    <View style={styles.text}>
      <AppText variant="label" role="heading" aria-level={3}>No account, no adverts, no tracking</AppText>
      <AppText variant="caption" color="textMuted">{PRIVACY_NOTE.join(' ')}</AppText>
    </View>
  </Panel>
);

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', paddingVertical: 20 },
  text: { flex: 1, gap: 4 },
});

export default PrivacyNote;
