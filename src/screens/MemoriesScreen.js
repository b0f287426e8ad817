import { chunk } from 'es-toolkit';
import { FlatList, StyleSheet } from 'react-native';
import MemoryCard from '../components/settings/MemoryCard.js';
import MemorySummary from '../components/settings/MemorySummary.js';
import NoMemories from '../components/settings/NoMemories.js';
import CardRow from '../components/ui/CardRow.js';
import Epigraph from '../components/ui/Epigraph.js';
import SectionHeading from '../components/ui/SectionHeading.js';
import SidebarLayout from '../components/ui/SidebarLayout.js';
import { MAX_MEMORIES } from '../constants/limits.js';
import useSizeClass from '../hooks/useSizeClass.js';
import { buildSummary } from '../rules/memory/buildSummary.js';
import { listAllMemories } from '../rules/memory/memoryState.js';
import useMemoryStore from '../stores/memoryStore.js';
import { formatCount } from '../utils/text.js';

const COLUMN_COUNT = 2;
const ROW_WEIGHTS = [[4, 3], [3, 4]];

const MemoriesScreen = () => {
  const { isWide } = useSizeClass();
  const { memoryState, deleteMemory } = useMemoryStore();
  const memories = listAllMemories(memoryState).reverse();
  const summary = buildSummary(memoryState);

  const renderRow = ({ item: rowMemories, index }) => (
    <CardRow weights={ROW_WEIGHTS[index % ROW_WEIGHTS.length]} style={styles.spaced}>
      {rowMemories.map((memory) => <MemoryCard key={memory.id} memory={memory} onDelete={deleteMemory} />)}
    </CardRow>
  );

  const renderList = ({ header, contentContainerStyle }) => (
    <FlatList
      data={chunk(memories, COLUMN_COUNT)}
      renderItem={renderRow}
      windowSize={5}
      contentContainerStyle={contentContainerStyle}
      ListEmptyComponent={NoMemories}
      ListHeaderComponent={(
        <>
          {header}
          {summary !== '' && <MemorySummary summary={summary} />}
          {memories.length > 0 && (
            <SectionHeading title={formatCount(memories.length, 'memory', 'memories')} detail="Newest first" style={styles.spaced} />
          )}
        </>
      )}
    />
  );

  return (
    <SidebarLayout
      overline="His catalogue"
      title="What he remembers"
      description={`He keeps the latest ${MAX_MEMORIES} things you told him, and the names that matter. Strike one out and it leaves his summary too.`}
      backLabel="Back to settings"
      sidebar={isWide && <Epigraph text="If I have anything amiss, do put a line through it." />}
      renderList={renderList}
      testID="memories-screen"
    />
  );
};

const styles = StyleSheet.create({
  spaced: { marginBottom: 12 },
});

export default MemoriesScreen;
