import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useEntry from '../../hooks/useEntry.js';
import useInk from '../../hooks/useInk.js';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';
import CardSummary from './CardSummary.js';
import PageThumbnail from './PageThumbnail.js';

// `overhang` is how far the thumbnail rises above the card, and `flex` is the card's share of its row.
const LAYOUT_BY_VARIANT = {
  hero: { width: 220, height: 188, overhang: 32, flex: 1 },
  wide: { width: 164, height: 148, overhang: 11, flex: 1 },
  major: { width: 140, height: 140, overhang: 10, flex: 1.27 },
  minor: { width: 122, height: 140, overhang: 10, flex: 1 },
  compact: { width: 116, height: 128, overhang: 10, flex: 1 },
};

const DamagedSummary = () => (
  <>
    <AppText variant="overline" color="danger">Damaged</AppText>
    <AppText>This page could not be read</AppText>
  </>
);

const ArchiveCard = ({ id, type, localDate, variant, tiltDegrees, isReversed }) => {
  const navigation = useNavigation();
  const entry = useEntry(id);
  const ink = useInk({ id, strokeCount: entry?.strokeCount ?? 0 });
  const { width, height, overhang, flex } = LAYOUT_BY_VARIANT[variant];
  return (
    <FeedbackPressable
      onPress={() => navigation.navigate('ArchivePage', { id, localDate })}
      style={[styles.card, isReversed && styles.reversed, variant === 'hero' && styles.hero, { flex }]}
      testID={type === 'page' ? 'archive-page' : 'archive-first-line'}
    >
      <PageThumbnail
        entry={entry}
        ink={ink}
        width={width}
        height={height}
        style={[styles.thumbnail, { marginTop: -overhang, transform: [{ rotate: `${tiltDegrees}deg` }] }]}
      />
      <View style={[styles.summary, variant === 'hero' && styles.heroSummary]}>
        {entry ? <CardSummary entry={entry} variant={variant} isInkDamaged={ink.isDamaged} /> : <DamagedSummary />}
      </View>
    </FeedbackPressable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 22,
    paddingHorizontal: 19,
    borderRadius: theme.radius.large,
    backgroundColor: theme.colors.nightLow,
  },
  reversed: { flexDirection: 'row-reverse', paddingLeft: 36, paddingRight: 28 },
  hero: { borderRadius: 38, backgroundColor: theme.colors.nightMid },
  thumbnail: { marginBottom: 24 },
  summary: { flex: 1, gap: 6, paddingTop: 23, paddingBottom: 16 },
  heroSummary: { paddingTop: 29, paddingBottom: 21 },
});

export default memo(ArchiveCard);
