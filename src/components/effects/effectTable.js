import animate from './animate/animateEffect.js';
import aurum from './aurum/aurumEffect.js';
import bloom from './bloom/bloomEffect.js';
import fire from './fire/fireEffect.js';
import frost from './frost/frostEffect.js';
import gale from './gale/galeEffect.js';
import glow from './glow/glowEffect.js';
import hide from './hide/hideEffect.js';
import memoria from './memoria/memoriaEffect.js';
import mist from './mist/mistEffect.js';
import moths from './moths/mothsEffect.js';
import rain from './rain/rainEffect.js';
import stars from './stars/starsEffect.js';
import voices from './voices/voicesEffect.js';

/** Effect definitions by effect name. docs/effects.md describes their fields. */
const EFFECTS = {
  animate,
  aurum,
  bloom,
  fire,
  frost,
  gale,
  glow,
  hide,
  memoria,
  mist,
  moths,
  rain,
  stars,
  voices,
};

export default EFFECTS;
