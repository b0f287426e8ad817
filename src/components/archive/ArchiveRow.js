import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';
import { getDayHeading } from '../../rules/archive/archiveLabels.js';
import useClockStore from '../../stores/clockStore.js';
import { getLocalDate } from '../../utils/dates.js';
import AppText from '../ui/AppText.js';
import ArchiveCard from './ArchiveCard.js';

const TILT_DEGREES = [3.5, -2, -2.5, 2.5, 2, -2.5, -3];

const DayHeading = memo(({ localDate }) => {
  const today = useClockStore(({ now }) => getLocalDate(now));
  const { title, subtitle } = getDayHeading(localDate, today);
  return (
    <View accessible role="heading" aria-level={2} style={styles.dayHeading} testID="archive-day">
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption" color="textMuted">{subtitle}</AppText>
    </View>
  );
});

const NearMatchHeading = () => (
  <View style={styles.nearMatchHeading} testID="archive-near-matches">
    <AppText variant="overline" color="amber" role="heading" aria-level={2}>One letter away</AppText>
    <AppText variant="caption" color="textMuted">In case he misread your hand.</AppText>
  </View>
);

/** Widths, sides and tilts alternate with `rowIndex`, which makes the grid uneven. */
const ArchiveRow = ({ row, rowIndex }) => {
  const { isCompact } = useSizeClass();
  const getCardVariant = (columnIndex) => {
    if (row.variant === 'paired') {
      return (rowIndex + columnIndex) % 2 === 1 ? 'major' : 'minor';
    }
    return isCompact ? 'compact' : row.variant;
  };
  return (
    <View>
      {row.isFirstNearMatch && <NearMatchHeading />}
      {row.isFirstOfDay && <DayHeading localDate={row.localDate} />}
      <View style={[styles.cards, row.variant === 'hero' && styles.heroCards]}>
        {row.items.map(({ id, type, localDate }, columnIndex) => (
          <ArchiveCard
            key={columnIndex}
            id={id}
            type={type}
            localDate={localDate}
            variant={getCardVariant(columnIndex)}
            tiltDegrees={TILT_DEGREES[(2 * rowIndex + columnIndex) % TILT_DEGREES.length]}
            isReversed={!isCompact && row.variant !== 'paired' && rowIndex % 2 === 0}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dayHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
    paddingTop: 29,
    paddingLeft: 4,
  },
  nearMatchHeading: { gap: 2, paddingTop: 32, paddingLeft: 4 },
  cards: { flexDirection: 'row', gap: 16, paddingTop: 24 },
  heroCards: { paddingTop: 13 },
});

export default memo(ArchiveRow);
