import { StyleSheet, View } from 'react-native';
import useClockStore from '../../stores/clockStore.js';
import { formatLocalDate, getLocalDate } from '../../utils/dates.js';
import AppText from '../ui/AppText.js';

/** The date at the head of the page: `localDate`, or today. */
const PageDate = ({ layout, localDate }) => {
  const today = useClockStore(({ now }) => getLocalDate(now));
  const top = layout.insets.top + (layout.isCompact ? 92 : 57);
  return (
    <View style={[styles.date, { top }]}>
      <AppText variant="overline" color="paperLabel" role="heading" aria-level={1} maxFontSizeMultiplier={1.4}>
        {formatLocalDate(localDate ?? today)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  date: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
});

export default PageDate;
