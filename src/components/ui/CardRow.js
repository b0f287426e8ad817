import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';

const MIN_ROW_WINDOW_WIDTH = 700;

/** Lays out cards of equal height, with widths in the ratio of `weights`. Narrow windows stack them. */
const CardRow = ({ weights, children, style }) => {
  const isRow = useSizeClass().width >= MIN_ROW_WINDOW_WIDTH;
  return (
    <View style={[styles.cards, isRow && styles.row, style]}>
      {Children.map(children, (card, index) => <View style={isRow && { flex: weights[index] }}>{card}</View>)}
    </View>
  );
};

const styles = StyleSheet.create({
  cards: { gap: 12 },
  row: { flexDirection: 'row' },
});

export default CardRow;
