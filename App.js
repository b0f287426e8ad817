import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import Splash from './src/components/ui/Splash.js';
import ToastHost from './src/components/ui/ToastHost.js';
import useAppLifecycle from './src/hooks/useAppLifecycle.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import LaunchFailureScreen from './src/screens/LaunchFailureScreen.js';
import useAppStore from './src/stores/appStore.js';
import theme from './src/styles/theme.js';

/** `adapters` implements the interfaces in src/services/adapters.js. */
const App = ({ adapters }) => {
  const status = useAppStore((state) => state.status);
  const launchCount = useAppStore((state) => state.launchCount);
  useAppLifecycle(adapters);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {status === 'ready' && <RootNavigator key={launchCount} />}
        {(status === 'storageFailed' || status === 'storageTooNew') && <LaunchFailureScreen status={status} />}
        <ToastHost />
        <Splash isVisible={status === 'starting'} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: theme.colors.night },
});

export default App;
