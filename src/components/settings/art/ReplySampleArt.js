import { StyleSheet } from 'react-native';
import AppText from '../../ui/AppText.js';
import PaperCard from '../../ui/PaperCard.js';

const ReplySampleArt = ({ isPlainType }) => (
  <PaperCard style={styles.sample}>
    <AppText variant={isPlainType ? 'subheading' : 'script'} color="replyInk" allowFontScaling={false} style={styles.text}>
      Well met.
    </AppText>
  </PaperCard>
);

const styles = StyleSheet.create({
  sample: { width: 140, height: 88, justifyContent: 'center', transform: [{ rotate: '4deg' }] },
  text: { textAlign: 'center' },
});

export default ReplySampleArt;
