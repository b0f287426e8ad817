import { useNavigation } from '@react-navigation/native';
import Toast from 'react-native-toast-message';
import usePaywall from '../../hooks/usePaywall.js';
import { findNextChapter } from '../../rules/chapters.js';
import { readChapterState, readProgressRecords } from '../../services/chapterProgress.js';

/** Returns openChapter(chapterNo), which opens the reader, the paywall or a toast, according to the chapter's state. */
const useOpenChapter = () => {
  const navigation = useNavigation();
  const openPaywall = usePaywall();

  // Reads storage at call time, because it also runs after a purchase has changed the tier.
  const openReaderIfUnlocked = (chapterNo) => {
    const state = readChapterState(chapterNo);
    if (state === 'lockedByPriorChapter') {
      const { title } = findNextChapter(readProgressRecords());
      Toast.show({ type: 'info', text1: 'He tells them in order', text2: `Finish “${title}” first.` });
    } else if (state !== 'lockedByTier') {
      navigation.navigate('ChapterReader', { chapterNo });
    }
  };

  return (chapterNo) => {
    if (readChapterState(chapterNo) === 'lockedByTier') {
      openPaywall({ reason: 'chapter', chapterNo }, () => openReaderIfUnlocked(chapterNo));
    } else {
      openReaderIfUnlocked(chapterNo);
    }
  };
};

export default useOpenChapter;
