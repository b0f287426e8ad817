import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import DiaryScreen from '../screens/DiaryScreen.js';
import theme from '../styles/theme.js';
import { archiveScreens } from './archiveScreens.js';
import { burnScreens } from './burnScreens.js';
import { chapterScreens } from './chapterScreens.js';
import { settingsScreens } from './settingsScreens.js';
import { spellbookScreens } from './spellbookScreens.js';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Diary: DiaryScreen,
  ...archiveScreens,
  ...burnScreens,
  ...chapterScreens,
  ...settingsScreens,
  ...spellbookScreens,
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
