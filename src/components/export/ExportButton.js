import { View } from 'react-native';
import useHasElapsed from '../../hooks/useHasElapsed.js';
import useExportStore, { selectIsWritingExport } from '../../stores/exportStore.js';
import PillButton from '../ui/PillButton.js';
import ExportProgress from './ExportProgress.js';

const PROGRESS_DELAY_MS = 150;

const DelayedProgress = () => useHasElapsed(PROGRESS_DELAY_MS) && <ExportProgress />;

/** Progress covers the button instead of opening a modal: iOS cannot present a share sheet while a modal closes. */
const ExportButton = ({ label = 'Export all', variant = 'primary', isSmall, style, testID }) => {
  const isWriting = useExportStore(selectIsWritingExport);
  const startExport = useExportStore((state) => state.startExport);
  return (
    <View style={style}>
      <PillButton
        label={label}
        icon="tray-arrow-up"
        variant={variant}
        isSmall={isSmall}
        aria-busy={isWriting}
        onPress={startExport}
        testID={testID}
      />
      {isWriting && <DelayedProgress />}
    </View>
  );
};

export default ExportButton;
