import 'react-native-get-random-values';
import { BACKEND_URL } from '@env';
import { AppRegistry } from 'react-native';
import App from './App.js';
import appConfig from './app.json';
import { createRecogniser } from './recogniser/createRecogniser.js';
import { createDeviceAdapters } from './src/platform/createDeviceAdapters.js';
import { loadBundledModel } from './src/platform/recognitionModel.js';
import { createBackendClient } from './src/services/backendClient.js';

const adapters = {
  ...createDeviceAdapters(),
  recogniser: createRecogniser({ loadModel: loadBundledModel }),
  backend: createBackendClient({ baseUrl: BACKEND_URL }),
  billing: null,
};

const ReleaseRoot = () => <App adapters={adapters} />;

AppRegistry.registerComponent(appConfig.name, () => ReleaseRoot);
