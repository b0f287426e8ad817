import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const findChromiumPath = () => {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
};

export const getLaunchOptions = () => ({ executablePath: findChromiumPath(), args: ['--disable-quic'] });
