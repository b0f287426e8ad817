import { StyleSheet, View } from 'react-native';
import NightBackground from '../components/ui/NightBackground.js';
import PillButton from '../components/ui/PillButton.js';
import ScreenTitle from '../components/ui/ScreenTitle.js';
import useAppStore from '../stores/appStore.js';

const MESSAGES = {
  storageFailed: {
    title: 'The book will not open',
    description: 'This device may be out of space. Free some, then try again. Nothing you wrote has been lost.',
  },
  storageTooNew: {
    title: 'Inkwake needs updating',
    description:
      'Your diary was last opened by a newer version. It has been left untouched: update Inkwake to read it.',
  },
};

const LaunchFailureScreen = ({ status }) => (
  <NightBackground style={styles.screen} testID="launch-failure">
    <View style={styles.column}>
      <ScreenTitle overline="Inkwake" {...MESSAGES[status]} />
      <PillButton label="Try again" variant="primary" onPress={useAppStore.getState().launchApp} />
    </View>
  </NightBackground>
);

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'center', padding: 24 },
  column: { maxWidth: 640, alignItems: 'flex-start', gap: 28 },
});

export default LaunchFailureScreen;
