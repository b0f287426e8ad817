import ArchiveScreen from '../screens/ArchiveScreen.js';

export const archiveScreens = { Archive: ArchiveScreen };
