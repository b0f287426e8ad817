import { startBuiltApp } from '../../support/startBuiltApp.js';

const startApp = async () => {
  const { url, close } = await startBuiltApp();
  process.env.APP_URL = url;
  return close;
};

export default startApp;
