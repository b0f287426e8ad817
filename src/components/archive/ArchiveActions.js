import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';
import ExportButton from '../export/ExportButton.js';
import PillButton from '../ui/PillButton.js';

const ArchiveActions = () => {
  const navigation = useNavigation();
  const { isWide, isCompact } = useSizeClass();
  return (
    <View style={isWide ? styles.column : styles.row}>
      <ExportButton label="Export all" variant="primary" isSmall={isCompact} testID="export-all" />
      <PillButton
        label="Settings"
        icon="tune-variant"
        isSmall={isCompact}
        onPress={() => navigation.navigate('Settings')}
        testID="settings"
      />
      <PillButton
        label="Burn archive"
        icon="fire"
        variant="caution"
        isSmall={isCompact}
        onPress={() => navigation.navigate('Burn')}
        testID="burn-archive"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  column: { width: 264, gap: 12, marginTop: 'auto', marginBottom: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});

export default ArchiveActions;
