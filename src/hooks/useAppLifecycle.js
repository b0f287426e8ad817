import { useEffect } from 'react';
import { AppState } from 'react-native';
import { setAdapters } from '../services/adapters.js';
import useAppStore from '../stores/appStore.js';

/** Launches the app on `adapters`, and resumes it on foreground and on every connectivity change. */
const useAppLifecycle = (adapters) => {
  const isReady = useAppStore(({ status }) => status === 'ready');

  useEffect(() => {
    setAdapters(adapters);
    useAppStore.getState().launchApp();
  }, [adapters]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const { resumeApp } = useAppStore.getState();
    const unsubscribeFromNetwork = adapters.network.subscribe(resumeApp);
    const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && resumeApp());
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [adapters, isReady]);
};

export default useAppLifecycle;
