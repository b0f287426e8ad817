import { Image, StyleSheet, View } from 'react-native';
import paperImage from '../../../assets/images/paper.jpg';
import theme from '../../../styles/theme.js';
import DeskControl from '../../desk/DeskControl.js';
import InkCanvas from '../../ink/InkCanvas.js';
import AppText from '../../ui/AppText.js';
import IconButton from '../../ui/IconButton.js';

const WritingSlip = ({ height, strokes, onStrokeEnd, onClear }) => (
  <View style={[styles.slip, { height }]}>
    <Image source={paperImage} resizeMode="stretch" style={styles.paper} aria-hidden />
    <AppText variant="overline" color="paperHeading" maxFontSizeMultiplier={1.4} style={styles.prompt}>
      Write “burn” here
    </AppText>
    <View style={styles.baseline} />
    <InkCanvas
      strokes={strokes}
      onStrokeEnd={onStrokeEnd}
      label="A slip of paper. Write the word burn on it, or type it below."
      testID="burn-canvas"
    />
    {strokes.length > 0 && (
      <DeskControl
        as={IconButton}
        icon="eraser"
        label="Clear the slip"
        onPress={onClear}
        style={styles.clearButton}
        testID="burn-clear"
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  slip: { flexShrink: 1, borderRadius: theme.radius.small, overflow: 'hidden', backgroundColor: theme.colors.paper },
  paper: { position: 'absolute', width: '100%', height: '100%' },
  prompt: { position: 'absolute', left: 24, top: 18 },
  baseline: { position: 'absolute', left: 24, right: 24, top: '76%', height: 1, backgroundColor: theme.colors.paperEdge },
  clearButton: { position: 'absolute', top: 8, right: 8, backgroundColor: theme.colors.nightMid },
});

export default WritingSlip;
