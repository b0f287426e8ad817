import { StyleSheet, Text, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';
import Icon from '../ui/Icon.js';
import { bookTypography } from './bookTypography.js';
import Ornament from './Ornament.js';
import useScriptVariant from './useScriptVariant.js';

const Decision = ({ decision: { prompt, options, decisionIndex, selectedIndex }, onSelect }) => {
  const promptVariant = useScriptVariant();
  return (
    <View style={styles.decision} testID="decision">
      <Ornament />
      <AppText variant={promptVariant} color="replyInk" style={styles.prompt}>{prompt}</AppText>
      {selectedIndex === null ? options.map(({ id, label }, optionIndex) => (
        <FeedbackPressable key={id} onPress={() => onSelect(decisionIndex, optionIndex)} style={styles.option} testID="choice">
          <Icon name="hand-pointing-right" color="wax" />
          <Text style={styles.label}>{label}</Text>
        </FeedbackPressable>
      )) : (
        <View style={styles.selection} testID="selected-choice">
          <Icon name="feather" size={18} color="userInk" />
          <Text style={[styles.label, bookTypography.italic]}>{options[selectedIndex].label}</Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  decision: { gap: 10, paddingVertical: 14 },
  prompt: { textAlign: 'center' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 22,
    paddingVertical: 13,
    borderRadius: theme.radius.large,
    backgroundColor: theme.colors.paperLight,
    boxShadow: theme.shadows.onPaper,
  },
  selection: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  label: { ...bookTypography.body, flexShrink: 1, color: theme.colors.userInk },
});

export default Decision;
