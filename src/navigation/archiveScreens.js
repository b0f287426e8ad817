import ArchivePageScreen from '../screens/ArchivePageScreen.js';
import ArchiveScreen from '../screens/ArchiveScreen.js';

export const archiveScreens = { Archive: ArchiveScreen, ArchivePage: ArchivePageScreen };
