import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';
import useArchiveStore from '../../stores/archiveStore.js';
import AppText from '../ui/AppText.js';
import ArchiveActions from './ArchiveActions.js';
import ArchiveSearch from './ArchiveSearch.js';
import CorrespondentText from './CorrespondentText.js';

const ArchiveSidebar = () => {
  const { isWide, isCompact } = useSizeClass();
  const hasQuery = useArchiveStore(({ query }) => query !== '');
  const hasPages = useArchiveStore(({ archiveSize }) => archiveSize.pageCount > 0);
  if (isCompact) {
    // The actions are hidden during a search, so that the first results fit above the keyboard.
    return (
      <>
        <ArchiveSearch />
        {!hasQuery && <ArchiveActions />}
      </>
    );
  }
  return (
    <>
      {isWide && hasPages && (
        <View style={styles.quotation}>
          <CorrespondentText>I have shelved them by date. Old habits, you see.</CorrespondentText>
          <AppText variant="overline" color="textMuted" style={styles.attribution}>A. T. Vell</AppText>
        </View>
      )}
      <ArchiveActions />
      {!isWide && <ArchiveSearch />}
    </>
  );
};

const styles = StyleSheet.create({
  quotation: { gap: 12, marginTop: 44, marginLeft: 8 },
  attribution: { opacity: 0.75 },
});

export default ArchiveSidebar;
