import BurnScreen from '../screens/BurnScreen.js';

export const burnScreens = { Burn: BurnScreen };
