import { Image, StyleSheet, View } from 'react-native';
import useTier from '../../hooks/useTier.js';
import useChapterStore from '../../stores/chapterStore.js';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import Chip from '../ui/Chip.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';
import Gradient from '../ui/Gradient.js';
import { getChapterLabel } from './chapterLabels.js';
import { getChapterStatus } from './getChapterStatus.js';
import { ILLUSTRATIONS } from './illustrations.js';
import useOpenChapter from './useOpenChapter.js';
import useScriptVariant from './useScriptVariant.js';

const ChapterCard = ({ chapter, isFeatured = false, style, testID = `chapter-${chapter.chapterNo}` }) => {
  const { chapterNo, title, teaser } = chapter;
  const { source, cardCropStyle } = ILLUSTRATIONS[chapterNo];
  const progressRecords = useChapterStore((state) => state.progressRecords);
  const tier = useTier();
  const titleVariant = useScriptVariant();
  const openChapter = useOpenChapter();
  const { isLocked, icon, label } = getChapterStatus(progressRecords, chapterNo, tier);
  const backgroundColor = isLocked ? theme.colors.nightLow : theme.colors.nightMid;

  return (
    <FeedbackPressable
      aria-label={`${getChapterLabel(chapterNo)}. ${title}. ${teaser} ${label}`}
      onPress={() => openChapter(chapterNo)}
      style={[styles.card, { backgroundColor }, style]}
      testID={testID}
    >
      <View style={[styles.illustration, isFeatured && styles.featuredIllustration]} aria-hidden>
        <Image source={source} style={[styles.image, cardCropStyle, isLocked && styles.lockedImage]} />
        <Gradient colors={[`${backgroundColor}00`, backgroundColor]} locations={[0.68, 0.98]} />
      </View>
      <Chip label={label} icon={icon} isMuted={isLocked} style={styles.status} />
      <View style={styles.caption}>
        <AppText variant="overline" color={isLocked ? 'textLocked' : 'amber'}>{getChapterLabel(chapterNo)}</AppText>
        <AppText variant={titleVariant} color={isLocked ? 'textLocked' : 'amberLight'}>{title}</AppText>
        <AppText variant="caption" color={isLocked ? 'textLocked' : 'text'}>{teaser}</AppText>
      </View>
    </FeedbackPressable>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: theme.radius.large, overflow: 'hidden' },
  illustration: { flexGrow: 1, minHeight: 170 },
  featuredIllustration: { minHeight: 240 },
  image: { position: 'absolute', width: '100%', height: '100%' },
  lockedImage: { opacity: 0.62 },
  caption: { marginTop: -12, paddingHorizontal: 22, paddingBottom: 18 },
  status: { position: 'absolute', top: 14, right: 16, maxWidth: '90%' },
});

export default ChapterCard;
