import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { StatusBar } from 'react-native';
import Desk from '../components/desk/Desk.js';
import PenTracker from '../components/ink/PenTracker.js';
import HelpCard from '../components/page/HelpCard.js';
import UnreadReplyNotice from '../components/page/UnreadReplyNotice.js';
import PageTurner from '../components/pageTurn/PageTurner.js';
import useDeskLayout from '../hooks/useDeskLayout.js';
import usePageActions from '../hooks/usePageActions.js';
import usePencilSqueeze from '../hooks/usePencilSqueeze.js';
import { events } from '../services/events.js';
import useSealStore from '../stores/sealStore.js';
import useSheetStore from '../stores/sheetStore.js';

const DiaryScreen = () => {
  const layout = useDeskLayout();
  const isFocused = useIsFocused();
  const isSealing = useSealStore((state) => state.isSealing);
  const isHelpCardVisible = useSheetStore((state) => state.isHelpCardVisible);
  const { sealDraft, handleServerLimit } = usePageActions();

  usePencilSqueeze();
  useFocusEffect(useCallback(() => events.on('serverLimitReached', handleServerLimit), [handleServerLimit]));

  return (
    <PenTracker>
      <StatusBar barStyle={isFocused ? 'dark-content' : 'light-content'} />
      <PageTurner layout={layout} />
      <Desk layout={layout} isSealing={isSealing} onSeal={sealDraft} />
      <UnreadReplyNotice layout={layout} />
      {isHelpCardVisible && <HelpCard layout={layout} />}
    </PenTracker>
  );
};

export default DiaryScreen;
