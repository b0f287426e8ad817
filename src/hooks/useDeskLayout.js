import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getDeskLayout } from '../rules/deskLayout.js';
import useSettingsStore from '../stores/settingsStore.js';
import useSizeClass from './useSizeClass.js';

const useDeskLayout = () => {
  const { width, height, isWide, isCompact } = useSizeClass();
  const insets = useSafeAreaInsets();
  const isLeftHanded = useSettingsStore(({ settings }) => settings.hand === 'left');
  return useMemo(
    () => getDeskLayout({ width, height, isWide, isCompact, insets, isLeftHanded }),
    [width, height, isWide, isCompact, insets, isLeftHanded],
  );
};

export default useDeskLayout;
