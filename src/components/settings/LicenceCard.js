import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import Chip from '../ui/Chip.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';
import Icon from '../ui/Icon.js';
import PaperCard from '../ui/PaperCard.js';

const Specimen = ({ fontFamily, icon }) => (
  <PaperCard style={styles.specimen} aria-hidden>
    {fontFamily
      ? <AppText color="replyInk" allowFontScaling={false} style={[styles.letters, { fontFamily }]}>Aa</AppText>
      : <Icon name={icon} size={28} color="userInk" />}
  </PaperCard>
);

/** `credit` is an item of LICENCE_SECTIONS. A press shows or hides its licence text. */
const LicenceCard = ({ credit }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, purpose, licence, text, fontFamily, icon } = credit;
  return (
    <View style={[styles.card, purpose && styles.featured]}>
      <FeedbackPressable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        {purpose && <Specimen fontFamily={fontFamily} icon={icon} />}
        <View style={styles.description}>
          <View style={styles.name}>
            <AppText variant={purpose ? 'subheading' : 'label'}>{name}</AppText>
            {purpose && <AppText variant="caption" color="textMuted">{purpose}</AppText>}
          </View>
          <Chip label={licence} isMuted={!purpose} style={styles.chip} />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </FeedbackPressable>
      {isExpanded && <AppText variant="caption" color="textLocked" selectable style={styles.text}>{text}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: 10, borderRadius: theme.radius.large, backgroundColor: theme.colors.nightLow },
  featured: { backgroundColor: theme.colors.nightMid },
  header: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 16, paddingHorizontal: 24 },
  specimen: { width: 60, height: 60, alignItems: 'center', justifyContent: 'center', transform: [{ rotate: '-4deg' }] },
  letters: { fontSize: 26, lineHeight: 40, paddingHorizontal: 6 },
  description: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  chip: { alignSelf: 'center' },
  text: { paddingHorizontal: 24, paddingBottom: 24 },
});

export default LicenceCard;
