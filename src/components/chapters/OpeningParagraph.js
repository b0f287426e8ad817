import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitInitial } from '../../rules/chapterText.js';
import theme from '../../styles/theme.js';
import BookText from './BookText.js';
import DropCapital, { DROP_CAPITAL_SIZE } from './DropCapital.js';

const CAPITAL_TOP = 7;
const CAPITAL_BOTTOM = CAPITAL_TOP + DROP_CAPITAL_SIZE;
const INDENT = DROP_CAPITAL_SIZE + 12;

/**
 * A paragraph wrapped around a drop capital. React Native has no floats, so an invisible row of words finds the first
 * word below the capital, and the text is split there. Remount it when the width changes.
 */
const OpeningParagraph = ({ spans }) => {
  const { initial, words } = splitInitial(spans);
  const [splitIndex, setSplitIndex] = useState(words.length);
  const wordOffsets = useRef([]);

  const handleWordLayout = (wordIndex, event) => {
    wordOffsets.current[wordIndex] = event.nativeEvent.layout.y;
    setSplitIndex(wordOffsets.current.filter((y) => y < CAPITAL_BOTTOM).length);
  };

  return (
    <View>
      <BookText spans={spans} style={styles.screenReaderText} />
      <View aria-hidden>
        <View style={styles.measuringRow}>
          {words.map((word, index) => (
            <BookText key={index} spans={[word]} onLayout={(event) => handleWordLayout(index, event)} />
          ))}
        </View>
        <DropCapital letter={initial} style={styles.capital} />
        <BookText spans={words.slice(0, splitIndex)} textBreakStrategy="simple" style={styles.indentedText} />
        {splitIndex < words.length && <BookText spans={words.slice(splitIndex)} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screenReaderText: { position: 'absolute', inset: 0, color: theme.colors.transparent },
  measuringRow: { position: 'absolute', left: INDENT, right: 0, flexDirection: 'row', flexWrap: 'wrap', opacity: 0 },
  capital: { position: 'absolute', top: CAPITAL_TOP },
  indentedText: { marginLeft: INDENT, minHeight: CAPITAL_BOTTOM },
});

export default OpeningParagraph;
