import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import useDraftStore, { selectIsDraftEmpty } from '../../stores/draftStore.js';
import useReplyStore from '../../stores/replyStore.js';
import useSheetStore from '../../stores/sheetStore.js';
import DeskControl from '../desk/DeskControl.js';
import PillButton from '../ui/PillButton.js';

/** Shows a reply that settled in the background: at once on an unused page, otherwise through a button. */
const UnreadReplyNotice = ({ layout }) => {
  const isFocused = useIsFocused();
  const shownEntryId = useSheetStore(({ sheet }) => sheet.entryId);
  const isDraftUnused = useDraftStore((state) => selectIsDraftEmpty(state) && state.tool === 'pen');
  const unreadEntryId = useReplyStore(({ unreadEntryIds, queuedEntryIds }) =>
    unreadEntryIds.find((entryId) => entryId !== shownEntryId && !queuedEntryIds.includes(entryId)));
  const shouldShowNow = isFocused && !shownEntryId && isDraftUnused;
  const { showLiveEntry } = useSheetStore.getState();

  useEffect(() => {
    if (unreadEntryId && shouldShowNow) {
      showLiveEntry(unreadEntryId);
    }
  }, [unreadEntryId, shouldShowNow, showLiveEntry]);

  if (!unreadEntryId || shouldShowNow) {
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
