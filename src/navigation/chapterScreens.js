export const chapterScreens = {};
