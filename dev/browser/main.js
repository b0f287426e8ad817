import { AppRegistry } from 'react-native';
import DevApp from '../DevApp.js';
import { devActions } from '../devActions.js';
import { createBrowserAdapters } from './createBrowserAdapters.js';

const LOCK_NOTICE_DELAY_MS = 1000;

const rootTag = document.getElementById('root');
window.inkwakeDev = devActions;

const noticeTimer = setTimeout(() => {
  rootTag.textContent = 'Inkwake is open in another tab. Close that one to carry on here.';
}, LOCK_NOTICE_DELAY_MS);

// One tab writes at a time. The callback never settles, so the lock is held until the tab closes.
navigator.locks.request('inkwake-storage', async () => {
  clearTimeout(noticeTimer);
  AppRegistry.registerComponent('Inkwake', () => DevApp);
  AppRegistry.runApplication('Inkwake', { rootTag, initialProps: { adapters: await createBrowserAdapters() } });
  await new Promise(() => {});
});
