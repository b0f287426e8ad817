import { addDays, addHours, addMonths, format, set } from 'date-fns';
import useClockStore from '../../src/stores/clockStore.js';
import { devActions } from '../devActions.js';
import OptionGroup from './OptionGroup.js';

const CLOCK_CHANGES = {
  'real time': () => new Date(),
  '+1 hour': (now) => addHours(now, 1),
  '+1 day': (now) => addDays(now, 1),
  '+1 month': (now) => addMonths(now, 1),
  '25 Oct, 19:00': (now) => set(now, { month: 9, date: 25, hours: 19, minutes: 0 }),
};

const ClockControls = () => {
  const now = useClockStore((state) => state.now);
  return (
    <OptionGroup
      title={`Clock: ${format(now, 'EEE d MMM yyyy, HH:mm')}`}
      options={Object.keys(CLOCK_CHANGES)}
      onSelect={(option) => devActions.setClock(CLOCK_CHANGES[option](now))}
    />
  );
};

export default ClockControls;
