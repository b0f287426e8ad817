import { getDeskLayout } from '../../../src/rules/deskLayout.js';

const insets = { top: 0, bottom: 0 };

export const TABLET_LAYOUT = getDeskLayout({ width: 1194, height: 834, isWide: true, insets });
export const PHONE_LAYOUT = getDeskLayout({ width: 390, height: 844, isCompact: true, insets });
