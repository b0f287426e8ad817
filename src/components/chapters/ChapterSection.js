import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';
import SectionHeading from '../ui/SectionHeading.js';
import ChapterCard from './ChapterCard.js';

/** Three chapters: one large card beside two stacked ones. The large card is the first, unless `isLastFeatured`. */
const ChapterSection = ({ title, note, chapters, isLastFeatured = false }) => {
  const { isCompact } = useSizeClass();
  const featuredChapter = isLastFeatured ? chapters.at(-1) : chapters[0];
  const featuredCard = <ChapterCard chapter={featuredChapter} isFeatured style={!isCompact && styles.featuredColumn} />;

  return (
    <View style={styles.section}>
      <SectionHeading title={title} detail={note} style={styles.header} />
      <View style={[styles.cards, !isCompact && styles.columns]}>
        {!isLastFeatured && featuredCard}
        <View style={[styles.cards, !isCompact && styles.stackedColumn]}>
          {chapters.filter((chapter) => chapter !== featuredChapter).map((chapter) => (
            <ChapterCard key={chapter.chapterNo} chapter={chapter} />
          ))}
        </View>
        {isLastFeatured && featuredCard}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 12, marginBottom: 14 },
  header: { justifyContent: 'space-between' },
  cards: { gap: 12 },
  columns: { flexDirection: 'row' },
  featuredColumn: { flex: 1.2 },
  stackedColumn: { flex: 1 },
});

export default ChapterSection;
