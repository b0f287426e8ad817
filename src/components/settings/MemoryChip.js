import { format } from 'date-fns';
import { getEventEnd } from '../../rules/memory/eventDate.js';
import { getIdentity } from '../../rules/memory/identity.js';
import useClockStore from '../../stores/clockStore.js';
import Chip from '../ui/Chip.js';

const MemoryChip = ({ memory }) => {
  const eventEnd = getEventEnd(memory);
  const isUpcoming = useClockStore(({ now }) => eventEnd !== null && eventEnd > now);
  if (isUpcoming) {
    return <Chip icon="calendar-clock-outline" label={`He will ask after ${format(eventEnd, 'd MMMM')}`} />;
  }
  if (memory.lastAskedAt) {
    return <Chip icon="feather" label={`He asked on ${format(memory.lastAskedAt, 'd MMMM')}`} isMuted />;
  }
  return getIdentity(memory) && <Chip icon="heart-outline" label="A name that matters" />;
};

export default MemoryChip;
