import bloom from './bloom/bloomEffect.js';
import fire from './fire/fireEffect.js';
import frost from './frost/frostEffect.js';
import gale from './gale/galeEffect.js';
import glow from './glow/glowEffect.js';
import hide from './hide/hideEffect.js';
import mist from './mist/mistEffect.js';
import moths from './moths/mothsEffect.js';
import rain from './rain/rainEffect.js';

/** Effect definitions by effect name. docs/effects.md describes their fields. */
const EFFECTS = {
  bloom,
  fire,
  frost,
  gale,
  glow,
  hide,
  mist,
  moths,
  rain,
};

export default EFFECTS;
