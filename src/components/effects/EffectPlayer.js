import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { convertTextToStrokes } from '../../animation/effects/textStrokes.js';
import { playSound } from '../../services/sounds.js';
import EFFECTS from './effectTable.js';
import EndEffectButton from './EndEffectButton.js';
import StillFrame from './StillFrame.js';
import useEffectClock from './useEffectClock.js';
import useEffectPointer from './useEffectPointer.js';

/** Plays one cast over the paper. docs/effects.md describes the definition of an effect and its component's props. */
const EffectPlayer = ({ cast, strokes, typedText, layout, onFinished }) => {
  const effect = EFFECTS[cast.effect] ?? EFFECTS.hide;
  const { Component, description, durationMs, stillFrameMs, hint, usesPointer, isInkConsumed = false } = effect;
  const isReducedMotion = useReducedMotion();
  const { clock, startQuickExit } = useEffectClock(durationMs, () => onFinished({ isInkConsumed }));
  const { pointer, pointerHandlers } = useEffectPointer({ blocksPageTurn: usesPointer, onTap: startQuickExit });
  const inkStrokes = useMemo(
    () => [...strokes, ...convertTextToStrokes(typedText, layout)],
    [strokes, typedText, layout],
  );

  useEffect(() => playSound(cast.effect), [cast.effect]);

  const effectProps = { cast, strokes: inkStrokes, layout, pointer, isReducedMotion };
  return (
    <View {...pointerHandlers} style={styles.player} testID={`effect-${cast.effect}`}>
      {isReducedMotion ? (
        <StillFrame clock={clock} frameMs={stillFrameMs} strokes={inkStrokes} isInkConsumed={isInkConsumed}>
          {(stillClock) => <Component {...effectProps} clock={stillClock} />}
        </StillFrame>
      ) : <Component {...effectProps} clock={clock} />}
      <EndEffectButton layout={layout} clock={clock} description={description} hint={hint} onPress={startQuickExit} />
    </View>
  );
};

const styles = StyleSheet.create({
  player: { position: 'absolute', inset: 0, overflow: 'hidden' },
});

export default EffectPlayer;
