export const burnScreens = {};
