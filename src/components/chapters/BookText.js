import { Text } from 'react-native';
import { bookTypography } from './bookTypography.js';

/** Sets `spans` (`{ text, isItalic }[]`) in the book face. */
const BookText = ({ spans, style, ...textProps }) => (
  <Text {...textProps} style={[bookTypography.body, style]}>
    {spans.map(({ text, isItalic }, index) => (
      isItalic ? <Text key={index} style={bookTypography.italic}>{text}</Text> : text
    ))}
  </Text>
);

export default BookText;
