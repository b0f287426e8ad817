import useSettingsStore from '../../stores/settingsStore.js';

/** Returns the AppText variant for copperplate headings, which the `isPlainType` setting replaces. */
const useScriptVariant = () => useSettingsStore(({ settings }) => (settings.isPlainType ? 'heading' : 'script'));

export default useScriptVariant;
