import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { convertTextToStrokes } from '../../animation/effects/textStrokes.js';
import useTapAndDrag from '../../hooks/useTapAndDrag.js';
import { playSound } from '../../services/sounds.js';
import EffectStage from './EffectStage.js';
import EFFECTS from './effectTable.js';
import EndEffectButton from './EndEffectButton.js';
import useEffectClock from './useEffectClock.js';

/** Plays one cast over the paper. docs/effects.md describes the definition of an effect and its component's props. */
const EffectPlayer = ({ cast, strokes, typedText, layout, onFinished }) => {
  const effect = EFFECTS[cast.effect];
  const { description, hint, usesPointer, isInkConsumed = false } = effect;
  const inkStrokes = useMemo(
    () => [...strokes, ...convertTextToStrokes(typedText, layout)],
    [strokes, typedText, layout],
  );
  const { clock, startQuickExit } = useEffectClock(effect, () => onFinished(isInkConsumed ? [] : inkStrokes));
  const { pointer, pointerHandlers } = useTapAndDrag({ blocksPageTurn: usesPointer, onTap: startQuickExit });

  useEffect(() => playSound(cast.effect), [cast.effect]);

  return (
    <View {...pointerHandlers} style={styles.player} testID={`effect-${cast.effect}`}>
      <EffectStage effect={effect} cast={cast} strokes={inkStrokes} layout={layout} clock={clock} pointer={pointer} />
      <EndEffectButton layout={layout} clock={clock} description={description} hint={hint} onPress={startQuickExit} />
    </View>
  );
};

const styles = StyleSheet.create({
  player: { position: 'absolute', inset: 0, overflow: 'hidden' },
});

export default EffectPlayer;
