import { StyleSheet, View } from 'react-native';
import useArchiveStore from '../../stores/archiveStore.js';
import { formatCount } from '../../utils/text.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import TextField from '../ui/TextField.js';

const MAX_QUERY_LENGTH = 100;

const describeResults = ({ exactItems, nearItems, isComplete }) =>
  isComplete ? formatCount(exactItems.length + nearItems.length, 'page') : 'Looking…';

const ArchiveSearch = ({ style }) => {
  const query = useArchiveStore((state) => state.query);
  const statusText = useArchiveStore(({ results }) => results && describeResults(results));
  const setQuery = useArchiveStore((state) => state.setQuery);
  return (
    <TextField
      label="Search the words you wrote"
      placeholder="Search the words you wrote"
      icon="magnify"
      value={query}
      onChangeText={setQuery}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={style}
      testID="archive-search"
      trailing={query !== '' && (
        <View style={styles.trailing}>
          <AppText variant="caption" color="textMuted" aria-live="polite" testID="archive-search-status">
            {statusText}
          </AppText>
          <IconButton icon="close" label="Clear the search" onPress={() => setQuery('')} testID="archive-search-clear" />
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -14 },
});

export default ArchiveSearch;
