import { Pressable, StyleSheet } from 'react-native';
import StrokeLayer from '../ink/StrokeLayer.js';

const EffectPlayer = ({ cast, strokes, onFinished }) => (
  <Pressable
    role="button"
    aria-label="End the spell"
    onPress={() => onFinished({ isInkConsumed: false })}
    style={StyleSheet.absoluteFill}
    testID={`effect-${cast.effect}`}
  >
    <StrokeLayer strokes={strokes} />
  </Pressable>
);

export default EffectPlayer;
