import Sound from 'react-native-sound';
import { expect, test, vi } from 'vitest';
import { createDeviceSound } from '../../../src/platform/createDeviceSound.js';

vi.mock('react-native', () => ({ Platform: { OS: 'android', select: (values) => values.android } }));
vi.mock('react-native-sound', () => ({
  default: vi.fn(class {
    play = vi.fn();
    release = vi.fn();

    constructor(_url, _basePath, onLoad) {
      this.finishLoading = () => onLoad(null);
    }
  }),
}));

const startSound = () => {
  const stopSound = createDeviceSound().playSound('seal');
  return { stopSound, player: Sound.mock.instances.at(-1) };
};

test('a sound that is stopped while loading never plays', () => {
  const { stopSound, player } = startSound();
  stopSound();
  player.finishLoading();
  expect(player.play).not.toHaveBeenCalled();
});

test('the player is released when playback ends', () => {
  const { player } = startSound();
  player.finishLoading();
  const [onEnd] = player.play.mock.lastCall;
  onEnd();
  expect(player.release).toHaveBeenCalledOnce();
});
