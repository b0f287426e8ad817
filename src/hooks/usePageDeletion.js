import { useNavigation } from '@react-navigation/native';
import { delay } from 'es-toolkit';
import { useState } from 'react';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { playSound } from '../services/sounds.js';
import useArchiveStore from '../stores/archiveStore.js';
import useEntry from './useEntry.js';

const EXIT_TIMING = { duration: 520, easing: Easing.in(Easing.quad) };

/**
 * Returns the entry of index `item`, and a `deletePage` that deletes it, animates `sheetStyle` and leaves the screen.
 * While `isDeleting`, `entry` keeps its last value, so that the sheet does not turn into a damaged one.
 */
const usePageDeletion = (item) => {
  const navigation = useNavigation();
  const storedEntry = useEntry(item.id);
  const [deletion, setDeletion] = useState(null);
  const progress = useSharedValue(0);

  const sheetStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 2,
    transform: [{ translateX: 220 * progress.get() ** 2 }, { rotate: `${16 * progress.get()}deg` }],
  }));

  const deletePage = async () => {
    setDeletion({ entry: storedEntry });
    const isDeleted = await useArchiveStore.getState().deletePage(item);
    if (!isDeleted) {
      setDeletion(null);
      return;
    }
    playSound('tear');
    progress.set(withTiming(1, EXIT_TIMING));
    await delay(EXIT_TIMING.duration);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return { entry: deletion ? deletion.entry : storedEntry, isDeleting: deletion !== null, sheetStyle, deletePage };
};

export default usePageDeletion;
