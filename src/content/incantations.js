export const INCANTATIONS = [
  { word: 'rain', effect: 'rain', unlockLevel: 0, icon: 'weather-pouring', description: 'A shower runs down the page' },
  { word: 'glow', effect: 'glow', unlockLevel: 0, icon: 'creation', description: 'Your ink gives off light' },
  { word: 'hide', effect: 'hide', unlockLevel: 1, icon: 'eye-off-outline', description: 'Your words slip from sight' },
  { word: 'bloom', effect: 'bloom', unlockLevel: 2, icon: 'flower', description: 'Flowers open from the ink' },
  { word: 'fire', effect: 'fire', unlockLevel: 3, icon: 'fire', description: 'Flame consumes the page' },
  { word: 'awaken', effect: 'animate', unlockLevel: 4, icon: 'sail-boat', description: 'Your sketch begins to move' },
  { word: 'frost', effect: 'frost', unlockLevel: 5, icon: 'snowflake', description: 'Ice ferns creep inward' },
  { word: 'mist', effect: 'mist', unlockLevel: 6, icon: 'weather-fog', description: 'Fog drifts over the page' },
  { word: 'moths', effect: 'moths', unlockLevel: 7, icon: 'butterfly', description: 'Your words take wing' },
  { word: 'gale', effect: 'gale', unlockLevel: 8, icon: 'weather-windy', description: 'Wind scatters the letters' },
  { word: 'stella', effect: 'stars', unlockLevel: 10, icon: 'weather-night', description: 'A night sky opens overhead' },
  { word: 'memoria', effect: 'memoria', unlockLevel: 11, icon: 'history', description: 'Last month’s page, in his hand' },
  { word: 'aurum', effect: 'aurum', unlockLevel: 12, icon: 'gold', description: 'Your last words in gold leaf' },
];

export const SEASONAL_INCANTATION = { word: 'vespers', effect: 'voices', icon: 'candle' };

export const findIncantation = (effect) =>
  [...INCANTATIONS, SEASONAL_INCANTATION].find((incantation) => incantation.effect === effect);
