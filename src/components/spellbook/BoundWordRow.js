import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findIncantation } from '../../content/incantations.js';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';

const BoundWordRow = ({ binding, onEdit, onDelete }) => (
  <View style={styles.row} testID="bound-word">
    <View accessible style={styles.text}>
      <AppText variant="label">{binding.word}</AppText>
      <AppText variant="caption" color="textMuted">casts {findIncantation(binding.effect)?.word}</AppText>
    </View>
    <IconButton icon="pencil-outline" label={`Edit ${binding.word}`} onPress={() => onEdit(binding)} />
    <IconButton
      icon="trash-can-outline"
      color="textMuted"
      label={`Unbind ${binding.word}`}
      onPress={() => onDelete(binding)}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 9,
    paddingLeft: 24,
    paddingRight: 6,
    borderRadius: theme.radius.large,
    backgroundColor: theme.colors.nightHigh,
  },
  text: { flex: 1 },
});

export default memo(BoundWordRow);
