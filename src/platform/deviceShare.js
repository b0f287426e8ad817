import Share from 'react-native-share';
import { resolveDataPath } from './dataDirectory.js';

/**
 * On Android, only the directories in res/xml/shared_paths.xml can be shared.
 *
 * @type {import('../services/adapters.js').Share}
 */
export const deviceShare = {
  shareFile: async (path) => {
    await Share.open({ url: encodeURI(`file://${resolveDataPath(path)}`), failOnCancel: false });
  },
};
