export const spellbookScreens = {};
