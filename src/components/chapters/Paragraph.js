import { StyleSheet } from 'react-native';
import theme from '../../styles/theme.js';
import BookText from './BookText.js';
import { bookTypography } from './bookTypography.js';
import OpeningParagraph from './OpeningParagraph.js';

const Paragraph = ({ paragraph: { spans, isInscription }, isOpening }) => (isOpening
  ? <OpeningParagraph spans={spans} />
  : <BookText spans={spans} style={isInscription && styles.inscription} />);

const styles = StyleSheet.create({
  inscription: { ...bookTypography.italic, marginHorizontal: 28, marginVertical: 2, color: theme.colors.wax },
});

export default Paragraph;
