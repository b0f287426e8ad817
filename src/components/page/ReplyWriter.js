import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playSound } from '../../services/sounds.js';
import useSettingsStore from '../../stores/settingsStore.js';
import CopperplateWriter from '../copperplate/CopperplateWriter.js';

const playPageTurn = () => playSound('page_turn');

/** A CopperplateWriter that follows the user's settings and announces its text to screen readers. */
const ReplyWriter = ({ text, isTextComplete = true, isInstant = false, ...writerProps }) => {
  const isPlainType = useSettingsStore(({ settings }) => settings.isPlainType);

  useEffect(() => (isInstant || isPlainType ? undefined : playSound('quill')), [isInstant, isPlainType]);

  useEffect(() => {
    if (isTextComplete) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, isTextComplete]);

  return (
    <CopperplateWriter
      {...writerProps}
      text={text}
      isTextComplete={isTextComplete}
      isInstant={isInstant}
      isPlainType={isPlainType}
      onPageTurn={playPageTurn}
    />
  );
};

export default ReplyWriter;
