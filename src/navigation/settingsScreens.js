import LicencesScreen from '../screens/LicencesScreen.js';
import MemoriesScreen from '../screens/MemoriesScreen.js';
import PactsScreen from '../screens/PactsScreen.js';
import SettingsScreen from '../screens/SettingsScreen.js';

export const settingsScreens = {
  Settings: SettingsScreen,
  Memories: MemoriesScreen,
  Licences: LicencesScreen,
  Pacts: PactsScreen,
};
