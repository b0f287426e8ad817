import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';
import { findAdjacentEntryId } from '../../services/storage/entryIndex.js';
import { readEntry } from '../../services/storage/entryStorage.js';
import theme from '../../styles/theme.js';
import IconButton from '../ui/IconButton.js';
import PillButton from '../ui/PillButton.js';
import DeletePageDialog from './DeletePageDialog.js';

const AdjacentPageButton = ({ item, step, isDisabled, ...buttonProps }) => {
  const navigation = useNavigation();
  const id = findAdjacentEntryId(item, step);
  return (
    <IconButton
      {...buttonProps}
      disabled={isDisabled || !id}
      onPress={() => navigation.setParams({ id, localDate: readEntry(id).localDate })}
      style={styles.adjacentButton}
    />
  );
};

const PageActions = ({ item, isDisabled, onDelete }) => {
  const { isWide } = useSizeClass();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmDeletion = () => {
    setIsConfirming(false);
    onDelete();
  };
  return (
    <View style={[styles.actions, isWide && styles.wideActions]}>
      <AdjacentPageButton item={item} step={-1} isDisabled={isDisabled} icon="chevron-left" label="Earlier page" />
      <AdjacentPageButton item={item} step={1} isDisabled={isDisabled} icon="chevron-right" label="Later page" />
      <PillButton
        label="Tear out"
        icon="file-remove-outline"
        variant="caution"
        disabled={isDisabled}
        onPress={() => setIsConfirming(true)}
        style={styles.deleteButton}
        testID="delete-page"
      />
      {isConfirming && <DeletePageDialog onConfirm={confirmDeletion} onClose={() => setIsConfirming(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  wideActions: { marginTop: 'auto' },
  adjacentButton: { width: 56, height: 56, backgroundColor: theme.colors.nightHigh },
  deleteButton: { marginLeft: 'auto' },
});

export default PageActions;
