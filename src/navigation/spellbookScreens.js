import SpellbookScreen from '../screens/SpellbookScreen.js';

export const spellbookScreens = { Spellbook: SpellbookScreen };
