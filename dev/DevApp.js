import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import App from '../App.js';
import IconButton from '../src/components/ui/IconButton.js';
import useAppStore from '../src/stores/appStore.js';
import DevDrawer from './drawer/DevDrawer.js';
import { applyStandIns } from './standIns/applyStandIns.js';

/** The app on `adapters` wrapped by the stand-ins, with the dev drawer. Both dev entries render it. */
const DevApp = ({ adapters }) => {
  const [devAdapters] = useState(() => applyStandIns(adapters));
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const isReady = useAppStore(({ status }) => status === 'ready');
  return (
    <View style={styles.root}>
      <App adapters={devAdapters} />
      <IconButton
        icon="wrench"
        label="Dev drawer"
        color="paperLabel"
        onPress={() => setIsDrawerOpen(true)}
        style={styles.handle}
      />
      {isDrawerOpen && isReady && <DevDrawer onClose={() => setIsDrawerOpen(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
  handle: { position: 'absolute', left: 0, bottom: 0, opacity: 0.35 },
});

export default DevApp;
