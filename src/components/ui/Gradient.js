import { StyleSheet } from 'react-native';
import { getAdapters } from '../../services/adapters.js';

const DIRECTIONS = {
  down: { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } },
  right: { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
  diagonal: { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
};

/** A linear gradient that fills its parent. */
const Gradient = ({ colors, locations, direction = 'down', style }) => {
  const { LinearGradient } = getAdapters();
  return (
    <LinearGradient colors={colors} locations={locations} {...DIRECTIONS[direction]} style={[styles.fill, style]} />
  );
};

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

export default Gradient;
