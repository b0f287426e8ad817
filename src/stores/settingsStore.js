import { updateSettings } from '../services/profile.js';
import { readRecord } from '../services/storage/database.js';
import { RECORDS } from '../services/storage/records.js';
import { createStorageStore } from './createStorageStore.js';
import { reportStorageFailure } from './reportStorageFailure.js';

const useSettingsStore = createStorageStore(
  () => ({ settings: readRecord(RECORDS.settings) }),
  { updateSettings: reportStorageFailure(updateSettings) },
);

export default useSettingsStore;
