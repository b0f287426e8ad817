import { AppRegistry } from 'react-native';
import App from '../../App.js';
import { setAdapters } from '../../src/services/adapters.js';
import CssLinearGradient from './CssLinearGradient.js';

setAdapters({ LinearGradient: CssLinearGradient });
AppRegistry.registerComponent('Inkwake', () => App);
AppRegistry.runApplication('Inkwake', { rootTag: document.getElementById('root') });
