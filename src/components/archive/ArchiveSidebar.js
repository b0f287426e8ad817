import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';
import useArchiveStore from '../../stores/archiveStore.js';
import Epigraph from '../ui/Epigraph.js';
import ArchiveActions from './ArchiveActions.js';
import ArchiveSearch from './ArchiveSearch.js';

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
          <Epigraph text="I have shelved them by date. Old habits, you see." />
        </View>
      )}
      <ArchiveActions />
      {!isWide && <ArchiveSearch />}
    </>
  );
};

const styles = StyleSheet.create({
  quotation: { marginTop: 34 },
});

export default ArchiveSidebar;
