import { StyleSheet, View } from 'react-native';
import useReplyStore from '../../stores/replyStore.js';
import useSheetStore from '../../stores/sheetStore.js';
import DeskControl from '../desk/DeskControl.js';
import PillButton from '../ui/PillButton.js';

/** Offers a reply that arrived, or failed, while the user was busy with another page. */
const UnreadReplyNotice = ({ layout }) => {
  const shownEntryId = useSheetStore(({ sheet }) => sheet.entryId);
  const unreadEntryId = useReplyStore(({ unreadEntryIds, queuedEntryIds }) =>
    unreadEntryIds.find((entryId) => entryId !== shownEntryId && !queuedEntryIds.includes(entryId)));
  const { showLiveEntry } = useSheetStore.getState();

  if (!unreadEntryId) {
    return null;
  }
  const top = layout.insets.top + (layout.isCompact ? 76 : 42);
  return (
    <View style={[styles.row, { top }]}>
      <DeskControl
        as={PillButton}
        label="Another page awaits you"
        icon="feather"
        isSmall
        onPress={() => showLiveEntry(unreadEntryId)}
        testID="unread-reply"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
});

export default UnreadReplyNotice;
