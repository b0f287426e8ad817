import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { layoutText } from '../../copperplate/layoutText.js';
import useReplyStore from '../../stores/replyStore.js';
import useSettingsStore from '../../stores/settingsStore.js';
import { SHEET_CONTROLS_HEIGHT } from '../copperplate/SheetControls.js';
import useScaledFontSize from '../copperplate/useScaledFontSize.js';
import ReplyWriter from '../page/ReplyWriter.js';
import AppText from '../ui/AppText.js';
import PillButton from '../ui/PillButton.js';

const FONT_SIZE = 36;
// A longer reply is paged by the writer.
const MAX_LINE_COUNT = 12;

/** A ReplyWriter as tall as its text. */
const FittedReplyWriter = ({ text, width, isInstant }) => {
  const fontSize = useScaledFontSize(FONT_SIZE);
  const { height } = useMemo(
    () => layoutText(text, { width, fontSize, maxLines: MAX_LINE_COUNT, isIndented: true }),
    [text, width, fontSize],
  );
  return (
    <ReplyWriter
      text={text}
      isInstant={isInstant}
      width={width}
      // The extra point keeps rounding from pushing the last line onto another sheet.
      height={height + 1 + SHEET_CONTROLS_HEIGHT}
      fontSize={FONT_SIZE}
      testID="archive-reply"
    />
  );
};

const ArchivedReply = ({ entryId, reply, width }) => {
  const [replayCount, setReplayCount] = useState(0);
  const isPlainType = useSettingsStore(({ settings }) => settings.isPlainType);
  const isReducedMotion = useReducedMotion();
  const { id, text, kind, isHidden } = reply;

  const toggleHidden = () => {
    setReplayCount(0);
    useReplyStore.getState().setReplyHidden(entryId, id, !isHidden);
  };

  return (
    <View>
      {isHidden
        ? <AppText color="paperLabel" style={styles.hiddenNote}>You hid this reply.</AppText>
        : <FittedReplyWriter key={replayCount} text={text} width={width} isInstant={replayCount === 0} />}
      <View style={styles.controls}>
        {!isHidden && !isPlainType && !isReducedMotion && (
          <PillButton
            label="Watch him write"
            icon="replay"
            variant="onPaper"
            isSmall
            onPress={() => setReplayCount(replayCount + 1)}
            testID="archive-replay"
          />
        )}
        {kind !== 'memoria' && (
          <PillButton
            label={isHidden ? 'Show reply' : 'Hide reply'}
            icon={isHidden ? 'eye-outline' : 'flag-outline'}
            variant="onPaper"
            isSmall
            onPress={toggleHidden}
            testID="archive-hide-reply"
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hiddenNote: { marginBottom: 14 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});

export default ArchivedReply;
