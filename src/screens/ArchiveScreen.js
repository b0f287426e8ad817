import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import ArchiveList from '../components/archive/ArchiveList.js';
import ArchiveSearch from '../components/archive/ArchiveSearch.js';
import ArchiveSidebar from '../components/archive/ArchiveSidebar.js';
import SidebarLayout from '../components/ui/SidebarLayout.js';
import useSizeClass from '../hooks/useSizeClass.js';
import { describeArchiveSize } from '../rules/archive/archiveLabels.js';
import useArchiveStore from '../stores/archiveStore.js';
import useClockStore from '../stores/clockStore.js';
import { getLocalDate } from '../utils/dates.js';

const ArchiveScreen = () => {
  const { isWide } = useSizeClass();
  const today = useClockStore(({ now }) => getLocalDate(now));
  const archiveSize = useArchiveStore((state) => state.archiveSize);

  useEffect(() => () => useArchiveStore.getState().closeArchive(), []);

  return (
    <SidebarLayout
      overline="Behind the clasp"
      title="Archive"
      description={`${describeArchiveSize(archiveSize, today)}\nEvery one stays on this device.`}
      sidebar={<ArchiveSidebar />}
      testID="archive"
      renderList={(listProps) => (
        <>
          {isWide && <ArchiveSearch style={styles.search} />}
          <ArchiveList {...listProps} />
        </>
      )}
    />
  );
};

const styles = StyleSheet.create({
  search: { marginTop: 32, marginLeft: 24, marginRight: 40 },
});

export default ArchiveScreen;
