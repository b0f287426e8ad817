import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createProgress, findProgress, getActiveChoices, getPriorOptionIds } from '../../rules/chapters.js';
import { getVisibleBlocks, isDecision } from '../../rules/chapterScript.js';
import { parsePassage } from '../../rules/chapterText.js';
import useChapterStore from '../../stores/chapterStore.js';
import ChapterEnding from './ChapterEnding.js';
import Decision from './Decision.js';
import Paragraph from './Paragraph.js';
import useScrollPosition from './useScrollPosition.js';

const FADE_IN = FadeIn.duration(600);

/** The scrolling text of `chapter`, up to its first unanswered decision. */
const ChapterText = ({ chapter, header, contentContainerStyle }) => {
  const { chapterNo } = chapter;
  const { progressRecords, saveChoice, restartChapter } = useChapterStore();
  const progress = findProgress(progressRecords, chapterNo) ?? createProgress(chapterNo);
  const items = getVisibleBlocks(chapter, getActiveChoices(progress), getPriorOptionIds(progressRecords, chapterNo))
    .flatMap((block) => (isDecision(block) ? block : parsePassage(block.text)));
  const { scrollViewRef, handleItemLayout, handleScroll, scrollOnNextLayout, scrollToTop }
    = useScrollPosition(chapterNo, progress.scrollIndex);

  const handleRestart = () => {
    scrollToTop();
    restartChapter(chapterNo);
  };

  const renderItem = (item, index) => {
    if (!isDecision(item)) {
      return <Paragraph paragraph={item} isOpening={index === 0} />;
    }
    const handleSelect = (decisionIndex, optionIndex) => {
      scrollOnNextLayout(index);
      saveChoice(chapterNo, decisionIndex, optionIndex);
    };
    return <Decision decision={item} onSelect={handleSelect} />;
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={handleScroll}
      scrollEventThrottle={100}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      tabIndex={0}
      testID="reader-text"
    >
      {header}
      {items.map((item, index) => (
        <View key={index} onLayout={(event) => handleItemLayout(index, event)}>
          <Animated.View entering={FADE_IN}>{renderItem(item, index)}</Animated.View>
        </View>
      ))}
      {!isDecision(items.at(-1)) && <ChapterEnding chapterNo={chapterNo} onRestart={handleRestart} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: 14, paddingBottom: 72 },
});

export default ChapterText;
