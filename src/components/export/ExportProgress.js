import { StyleSheet, View } from 'react-native';
import useExportStore from '../../stores/exportStore.js';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';

const ExportProgress = () => {
  const percentage = useExportStore(({ progress }) => Math.round(progress * 100));
  const cancelExport = useExportStore((state) => state.cancelExport);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
      <View
        accessible
        role="progressbar"
        aria-label="Exporting your pages"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.label}
        testID="export-progress"
      >
        <AppText variant="captionBold" color="amberLight" numberOfLines={2}>Exporting {percentage}%</AppText>
      </View>
      <IconButton icon="close" label="Cancel the export" onPress={cancelExport} testID="export-cancel" />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    inset: -1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 2,
    borderRadius: theme.radius.pill,
    overflow: 'hidden',
    backgroundColor: theme.colors.nightHigh,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: theme.colors.brassDark },
  label: { flex: 1 },
});

export default ExportProgress;
