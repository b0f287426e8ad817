import 'react-native-get-random-values';
import { BACKEND_URL } from '@env';
import { AppRegistry } from 'react-native';
import appConfig from '../../app.json';
import { createRecogniser } from '../../recogniser/createRecogniser.js';
import { createDeviceAdapters } from '../../src/platform/createDeviceAdapters.js';
import { createBackendClient } from '../../src/services/backendClient.js';
import DevApp from '../DevApp.js';
import { loadDevelopmentModel } from './loadDevelopmentModel.js';

// Served by `npm run dev`.
const DEFAULT_BACKEND_URL = 'http://127.0.0.1:5173/api';

const adapters = {
  ...createDeviceAdapters(),
  recogniser: createRecogniser({ loadModel: loadDevelopmentModel }),
  backend: createBackendClient({ baseUrl: BACKEND_URL || DEFAULT_BACKEND_URL }),
};

const DevRoot = () => <DevApp adapters={adapters} />;

AppRegistry.registerComponent(appConfig.name, () => DevRoot);
