import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../../hooks/useSizeClass.js';
import theme from '../../../styles/theme.js';
import { formatCount } from '../../../utils/text.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import Panel from '../../ui/Panel.js';

const KEPT_ITEMS = [
  { icon: 'head-lightbulb-outline', text: 'His memories, and his summary of you' },
  { icon: 'candle', text: 'His trust, your spells and chapters' },
  { icon: 'fountain-pen-tip', text: 'Your unsealed page' },
];

const listDeletedItems = (pageCount) => [
  { icon: 'book-open-page-variant-outline', text: `${formatCount(pageCount, 'sealed page')}, ink and all` },
  { icon: 'feather', text: 'Every reply he wrote' },
  { icon: 'export-variant', text: 'Exports not saved outside Inkwake' },
];

const ItemPanel = ({ title, items, iconColor }) => {
  const { isCompact } = useSizeClass();
  return (
    <Panel title={title} style={[styles.panel, isCompact && styles.compactPanel]}>
      {items.map(({ icon, text }) => (
        <View key={icon} style={styles.item}>
          {!isCompact && <Icon name={icon} color={iconColor} />}
          <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted" style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Panel>
  );
};

const BurnConsequences = ({ pageCount }) => (
  <View style={styles.container}>
    <View style={styles.row}>
      <ItemPanel title="What burns" items={listDeletedItems(pageCount)} iconColor="danger" />
      <ItemPanel title="What stays" items={KEPT_ITEMS} iconColor="amber" />
    </View>
    <AppText variant="caption" color="textLocked" style={styles.note}>
      To erase what he remembers as well, use Forget me in Settings.
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  container: { gap: 14 },
  row: { flexDirection: 'row', gap: 12 },
  panel: { flex: 1 },
  compactPanel: { gap: 6, padding: 14, borderRadius: theme.radius.medium },
  item: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
  note: { textAlign: 'center' },
});

export default BurnConsequences;
