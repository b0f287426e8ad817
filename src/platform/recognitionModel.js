import { CachesDirectoryPath, copyFileAssets, MainBundlePath, readFile } from '@dr.pogodin/react-native-fs';
import { InferenceSession, Tensor } from 'onnxruntime-react-native';
import { Platform } from 'react-native';
import { CHARACTER_LIST_FILE_NAME, MODEL_FILE_NAME, parseCharacterList } from '../../recogniser/modelFiles.js';

const ASSET_DIRECTORY_NAME = 'model';

/** Resolves to the value that createRecogniser expects from its `loadModel` option. */
export const loadModelFromDirectory = async (directoryPath) => {
  const characters = parseCharacterList(await readFile(`${directoryPath}/${CHARACTER_LIST_FILE_NAME}`, 'utf8'));
  const session = await InferenceSession.create(`${directoryPath}/${MODEL_FILE_NAME}`);
  return { session, Tensor, characters };
};

/** Loads the files that the native build took from recogniser/model/. */
export const loadBundledModel = async () => {
  if (Platform.OS === 'ios') {
    return loadModelFromDirectory(`${MainBundlePath}/${ASSET_DIRECTORY_NAME}`);
  }
  // ONNX Runtime cannot open a file inside the APK. Copying on every launch also replaces an older version's model.
  const directoryPath = `${CachesDirectoryPath}/${ASSET_DIRECTORY_NAME}`;
  await copyFileAssets(ASSET_DIRECTORY_NAME, directoryPath);
  return loadModelFromDirectory(directoryPath);
};
