import { compact } from 'es-toolkit';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import ArchivedSheet from '../components/archive/ArchivedSheet.js';
import EntryChips from '../components/archive/EntryChips.js';
import PageActions from '../components/archive/PageActions.js';
import TranscriptPanel from '../components/archive/TranscriptPanel.js';
import SidebarLayout from '../components/ui/SidebarLayout.js';
import usePageDeletion from '../hooks/usePageDeletion.js';
import useSizeClass from '../hooks/useSizeClass.js';
import { findReplyByStatus } from '../rules/entries.js';
import useReplyStore from '../stores/replyStore.js';
import { formatLocalDate, formatLocalTime } from '../utils/dates.js';

/** Route params: {id, localDate}, which identify the entry even when its record is damaged. */
const ArchivePageScreen = ({ route }) => {
  const item = route.params;
  const { isWide } = useSizeClass();
  const { entry, isDeleting, sheetStyle, deletePage } = usePageDeletion(item);
  const weekday = formatLocalDate(item.localDate, 'EEEE');

  useEffect(() => {
    if (entry && !findReplyByStatus(entry, 'pending')) {
      useReplyStore.getState().markEntryRead(entry.id);
    }
  }, [entry]);

  return (
    <SidebarLayout
      overline={`From the archive · ${formatLocalDate(item.localDate, 'yyyy')}`}
      title={formatLocalDate(item.localDate, 'd MMMM')}
      description={compact([weekday, entry && formatLocalTime(entry.localTime)]).join(', ')}
      backLabel="Back to the archive"
      testID="archive-page-view"
      sidebar={(
        <>
          {entry && <EntryChips entry={entry} />}
          {entry && isWide && <TranscriptPanel entry={entry} />}
          <PageActions item={item} isDisabled={isDeleting} onDelete={deletePage} />
        </>
      )}
    >
      <Animated.View style={[styles.sheet, isDeleting && styles.deletedSheet, sheetStyle]}>
        <ArchivedSheet key={item.id} entry={entry} />
      </Animated.View>
      {entry && !isWide && <TranscriptPanel entry={entry} />}
    </SidebarLayout>
  );
};

const styles = StyleSheet.create({
  sheet: { flexGrow: 1, transformOrigin: '0% 100%' },
  deletedSheet: { pointerEvents: 'none' },
});

export default ArchivePageScreen;
