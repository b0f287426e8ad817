import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';
import Gradient from '../ui/Gradient.js';
import DeskArt from './art/DeskArt.js';
import CardContent from './CardContent.js';
import { cardStyles } from './cardStyles.js';

const HAND_LABELS = { left: 'Left', right: 'Right' };

const WritingHandCard = ({ selectedHand, onChange }) => (
  <View style={cardStyles.card}>
    <CardContent
      title="Writing hand"
      description="The tools move out of its way."
      art={<DeskArt isMirrored={selectedHand === 'left'} />}
      glowColor="userInkBleed"
    >
      <View role="radiogroup" aria-label="Writing hand" style={styles.options}>
        {Object.entries(HAND_LABELS).map(([hand, label]) => (
          <FeedbackPressable
            key={hand}
            role="radio"
            aria-checked={hand === selectedHand}
            onPress={() => onChange(hand)}
            style={[styles.option, hand === selectedHand && styles.selected]}
            testID={`hand-${hand}`}
          >
            {hand === selectedHand && (
              <Gradient colors={theme.gradients.amber} direction="diagonal" />
            )}
            <AppText variant="label" color={hand === selectedHand ? 'onAmber' : 'textLocked'} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </FeedbackPressable>
        ))}
      </View>
    </CardContent>
  </View>
);

const styles = StyleSheet.create({
  options: { flexDirection: 'row', padding: 4, borderRadius: theme.radius.pill, backgroundColor: theme.colors.nightSunken },
  option: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: theme.colors.amber },
});

export default WritingHandCard;
