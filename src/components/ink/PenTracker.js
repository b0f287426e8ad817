import { StyleSheet, View } from 'react-native';
import { recordPointerEvent } from '../../stores/penStore.js';

const createHandler = (eventType) => ({ nativeEvent }) => recordPointerEvent(eventType, nativeEvent);

const POINTER_HANDLERS = {
  onPointerDown: createHandler('down'),
  onPointerMove: createHandler('move'),
  onPointerUp: createHandler('up'),
  onPointerCancel: createHandler('up'),
  onPointerLeave: createHandler('leave'),
};

/** Records every pen event that bubbles up from `children`, for palm rejection. */
const PenTracker = ({ children }) => <View {...POINTER_HANDLERS} style={styles.container}>{children}</View>;

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default PenTracker;
