import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import ChapterText from '../components/chapters/ChapterText.js';
import Frontispiece from '../components/chapters/Frontispiece.js';
import Paper from '../components/page/Paper.js';
import BackButton from '../components/ui/BackButton.js';
import { getChapter } from '../content/chapters/index.js';
import useSizeClass from '../hooks/useSizeClass.js';

// About 66 characters of the book face.
const MAX_TEXT_WIDTH = 560;

/** A two-page spread on wide windows, with the illustration on the left. Otherwise a single page. */
const ChapterReaderScreen = ({ route }) => {
  const chapter = getChapter(route.params.chapterNo);
  const { width, height, isWide, isCompact } = useSizeClass();
  const { fontScale } = useWindowDimensions();
  const isSpread = isWide && width > height;
  const pageWidth = isSpread ? width / 2 : width;
  const paddingHorizontal = Math.max(isCompact ? 24 : 52, (pageWidth - MAX_TEXT_WIDTH) / 2);
  const backButton = <View style={[styles.toolbar, isSpread && styles.spreadToolbar]}><BackButton label="Chapters" /></View>;

  return (
    <View style={styles.book} testID="reader">
      {isSpread && (
        <View style={styles.page}>
          <Paper isMirrored />
          <SafeAreaView style={styles.page}>
            {backButton}
            <View style={styles.frontispiece}><Frontispiece chapter={chapter} /></View>
          </SafeAreaView>
        </View>
      )}
      <View style={styles.page}>
        <Paper />
        <SafeAreaView style={styles.textArea}>
          {!isSpread && backButton}
          {/* The key remounts the text when it reflows, which restores the scroll position at the new layout. */}
          <ChapterText
            key={`${chapter.chapterNo}-${pageWidth}-${fontScale}`}
            chapter={chapter}
            header={!isSpread && <Frontispiece chapter={chapter} />}
            contentContainerStyle={[isSpread && styles.spreadText, { paddingHorizontal }]}
          />
        </SafeAreaView>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  book: { flex: 1, flexDirection: 'row' },
  page: { flex: 1 },
  toolbar: { paddingHorizontal: 24, paddingVertical: 14 },
  spreadToolbar: { paddingHorizontal: 40, paddingTop: 36 },
  frontispiece: { flex: 1, justifyContent: 'center', paddingLeft: 52, paddingRight: 44, paddingBottom: 60 },
  textArea: { flex: 1, marginRight: 17 },
  spreadText: { paddingTop: 84 },
});

export default ChapterReaderScreen;
