import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ArchivePageScreen from '../screens/ArchivePageScreen.js';
import ArchiveScreen from '../screens/ArchiveScreen.js';
import BurnScreen from '../screens/BurnScreen.js';
import ChapterReaderScreen from '../screens/ChapterReaderScreen.js';
import ChaptersScreen from '../screens/ChaptersScreen.js';
import DiaryScreen from '../screens/DiaryScreen.js';
import LicencesScreen from '../screens/LicencesScreen.js';
import MemoriesScreen from '../screens/MemoriesScreen.js';
import PactsScreen from '../screens/PactsScreen.js';
import SettingsScreen from '../screens/SettingsScreen.js';
import SpellbookScreen from '../screens/SpellbookScreen.js';
import theme from '../styles/theme.js';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Diary: DiaryScreen,
  Archive: ArchiveScreen,
  ArchivePage: ArchivePageScreen,
  Burn: BurnScreen,
  Chapters: ChaptersScreen,
  ChapterReader: ChapterReaderScreen,
  Settings: SettingsScreen,
  Memories: MemoriesScreen,
  Licences: LicencesScreen,
  Pacts: PactsScreen,
  Spellbook: SpellbookScreen,
};

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: theme.colors.night } };

const RootNavigator = () => (
  <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  </NavigationContainer>
);

export default RootNavigator;
