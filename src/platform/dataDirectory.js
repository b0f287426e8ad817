import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

// Private on both platforms: this is filesDir on Android, and Info.plist does not enable file sharing on iOS.
export const resolveDataPath = (path) => `${DocumentDirectoryPath}/${path}`;

/** Creates `directoryName` if needed and excludes it from iOS backups. The manifest disables backup on Android. */
export const createDataDirectory = (directoryName) => (
  mkdir(resolveDataPath(directoryName), { NSURLIsExcludedFromBackupKey: true })
);
