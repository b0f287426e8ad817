import { format } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import PillButton from '../ui/PillButton.js';
import { cardStyles } from './cardStyles.js';
import MemoryChip from './MemoryChip.js';

const MemoryCard = ({ memory, onDelete }) => {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={cardStyles.card} testID="memory">
      <View style={styles.text}>
        <AppText variant="overline" color="textMuted">{format(memory.createdAt, 'd MMMM yyyy')}</AppText>
        <AppText variant="subheading" style={isConfirming && styles.struckOut}>{memory.fact}</AppText>
      </View>
      {isConfirming ? (
        <View style={styles.actions}>
          <PillButton label="Keep" isSmall onPress={() => setIsConfirming(false)} />
          <PillButton label="Strike it out" variant="destructive" isSmall onPress={() => onDelete(memory.id)} />
        </View>
      ) : (
        <>
          <MemoryChip memory={memory} />
          <IconButton
            icon="eraser"
            label={`Strike out: ${memory.fact}`}
            onPress={() => setIsConfirming(true)}
            style={styles.deleteButton}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  text: { gap: 6, paddingRight: 48 },
  struckOut: { textDecorationLine: 'line-through', color: theme.colors.danger },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  deleteButton: { position: 'absolute', top: 22, right: 20, backgroundColor: theme.colors.nightHigh },
});

export default MemoryCard;
