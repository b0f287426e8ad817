import { StyleSheet } from 'react-native';
import useSettingsStore from '../../stores/settingsStore.js';
import AppText from '../ui/AppText.js';

/** The correspondent's words on a night surface: in script, or in plain type if the user prefers it. */
const CorrespondentText = (textProps) => {
  const isPlainType = useSettingsStore(({ settings }) => settings.isPlainType);
  return (
    <AppText
      {...textProps}
      variant={isPlainType ? 'body' : 'script'}
      color="replyInkOnNight"
      maxFontSizeMultiplier={1.5}
      style={[!isPlainType && styles.script, textProps.style]}
    />
  );
};

const styles = StyleSheet.create({
  // Script capitals overhang their advance width, and a Text clips at its padding box.
  script: { paddingHorizontal: 8, marginHorizontal: -8 },
});

export default CorrespondentText;
