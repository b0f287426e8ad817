import { StyleSheet, View } from 'react-native';
import { STORY_CHAPTERS } from '../../content/chapters/index.js';
import AppText from '../ui/AppText.js';
import PillButton from '../ui/PillButton.js';
import ChapterCard from './ChapterCard.js';
import Ornament from './Ornament.js';

const ChapterEnding = ({ chapterNo, onRestart }) => {
  const nextChapter = STORY_CHAPTERS.find((chapter) => chapter.chapterNo === chapterNo + 1);
  return (
    <View style={styles.ending} testID="reader-ending">
      <Ornament />
      <AppText variant="overline" color="paperLabel" style={styles.centered}>
        {nextChapter ? `End of chapter ${chapterNo}` : 'The end'}
      </AppText>
      {nextChapter && <ChapterCard chapter={nextChapter} isFeatured testID="next-chapter" />}
      <PillButton label="Read it again" icon="restart" variant="onPaper" onPress={onRestart} style={styles.centered} />
    </View>
  );
};

const styles = StyleSheet.create({
  ending: { gap: 18, marginTop: 20 },
  centered: { alignSelf: 'center' },
});

export default ChapterEnding;
