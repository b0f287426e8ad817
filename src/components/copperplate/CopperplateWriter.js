import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import theme from '../../styles/theme.js';
import PlainTypeWriter from './PlainTypeWriter.js';
import ScriptWriter from './ScriptWriter.js';
import useRestartKey from './useRestartKey.js';

/** Holds the state of one text, from its first character until `onFinished`. */
const SingleTextWriter = ({
  isTextComplete,
  fontSize,
  color = theme.colors.replyInk,
  paperColor = theme.colors.transparent,
  isInstant = false,
  isPlainType = false,
  onFinished,
  onPageTurn,
  ...frameProps
}) => {
  const isReducedMotion = useReducedMotion();
  const [isAnimating, setIsAnimating] = useState(true);
  const hasNotifiedRef = useRef(false);
  const finishWriting = () => setIsAnimating(false);

  // Text that was once shown whole is not animated if these flags are cleared later.
  if (isAnimating && (isInstant || isPlainType || isReducedMotion)) {
    finishWriting();
  }

  useEffect(() => {
    if (!isAnimating && isTextComplete && !hasNotifiedRef.current) {
      hasNotifiedRef.current = true;
      onFinished?.();
    }
  }, [isAnimating, isTextComplete, onFinished]);

  if (isPlainType) {
    return <PlainTypeWriter {...frameProps} color={color} />;
  }
  return (
    <ScriptWriter
      {...frameProps}
      isTextComplete={isTextComplete}
      isAnimating={isAnimating}
      fontSize={fontSize}
      color={color}
      paperColor={paperColor}
      onAnimationEnd={finishWriting}
      onPageTurn={onPageTurn}
    />
  );
};

/** Draws `text` stroke by stroke as it streams in. docs/copperplate.md lists the props. */
const CopperplateWriter = ({ text, isTextComplete = true, ...writerProps }) => {
  const restartKey = useRestartKey(text, isTextComplete);
  return <SingleTextWriter key={restartKey} {...writerProps} text={text} isTextComplete={isTextComplete} />;
};

export default CopperplateWriter;
