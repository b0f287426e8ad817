import { range } from 'es-toolkit';
import Dialog from '../../src/components/ui/Dialog.js';
import PillButton from '../../src/components/ui/PillButton.js';
import { MAX_TRUST_LEVEL } from '../../src/constants/limits.js';
import useTrustLevel from '../../src/hooks/useTrustLevel.js';
import useAppStore from '../../src/stores/appStore.js';
import { devActions } from '../devActions.js';
import { useDevSwitches } from '../standIns/devSwitches.js';
import BillingControls from './BillingControls.js';
import ClockControls from './ClockControls.js';
import OptionGroup from './OptionGroup.js';

const DevDrawer = ({ onClose }) => {
  const { isOffline, backendMode } = useDevSwitches();
  const trustLevel = useTrustLevel();

  const runAndClose = (action) => async () => {
    await action();
    onClose();
  };

  return (
    <Dialog
      title="Dev drawer"
      onClose={onClose}
      actions={(
        <>
          <PillButton label="Load sample diary" isSmall onPress={runAndClose(devActions.loadSampleDiary)} />
          <PillButton label="Relaunch" isSmall onPress={runAndClose(useAppStore.getState().launchApp)} />
          <PillButton label="Close" variant="primary" isSmall onPress={onClose} />
        </>
      )}
    >
      <ClockControls />
      <BillingControls />
      <OptionGroup
        title="Trust"
        options={range(MAX_TRUST_LEVEL + 1)}
        selectedOption={trustLevel}
        onSelect={devActions.setTrustLevel}
      />
      <OptionGroup
        title="Network"
        options={['online', 'offline']}
        selectedOption={isOffline ? 'offline' : 'online'}
        onSelect={(option) => devActions.setSwitches({ isOffline: option === 'offline' })}
      />
      <OptionGroup
        title="Backend"
        options={['normal', 'delay', 'fail', 'refuse', 'limit']}
        selectedOption={backendMode}
        onSelect={(option) => devActions.setSwitches({ backendMode: option })}
      />
    </Dialog>
  );
};

export default DevDrawer;
