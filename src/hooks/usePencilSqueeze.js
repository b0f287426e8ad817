import { useFocusEffect } from '@react-navigation/native';
import { getAdapters } from '../services/adapters.js';
import useDraftStore from '../stores/draftStore.js';

const subscribeToSqueeze = () => {
  const { pencil, haptics } = getAdapters();
  let previousTool = 'pen';
  return pencil.subscribeToSqueeze(() => {
    const { tool, setTool } = useDraftStore.getState();
    setTool(tool === 'eraser' ? previousTool : 'eraser');
    previousTool = tool === 'sketch' ? 'sketch' : 'pen';
    haptics.triggerImpact();
  });
};

/** While the screen is focused, a squeeze switches between the eraser and the tool held before it. */
const usePencilSqueeze = () => useFocusEffect(subscribeToSqueeze);

export default usePencilSqueeze;
