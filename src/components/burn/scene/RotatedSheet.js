import { StyleSheet, View } from 'react-native';
import { SHEET_ROTATIONS } from '../../../animation/burn/stackLayout.js';

/** Gives `children` the rotation of the sheet at `index`, counted from the top of the stack. */
const RotatedSheet = ({ index, children }) => (
  <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${SHEET_ROTATIONS[index]}deg` }] }]}>{children}</View>
);

export default RotatedSheet;
