import { StyleSheet, Text } from 'react-native';
import { splitAtMatches } from '../../rules/archive/excerpt.js';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';

const HighlightedText = ({ text, query, ...textProps }) => (
  <AppText {...textProps}>
    {splitAtMatches(text, query).map((segment, index) => (
      segment.isMatch ? <Text key={index} style={styles.match} testID="search-match">{segment.text}</Text> : segment.text
    ))}
  </AppText>
);

const styles = StyleSheet.create({
  match: { color: theme.colors.onAmber, backgroundColor: theme.colors.amber, borderRadius: 4 },
});

export default HighlightedText;
