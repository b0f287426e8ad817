import { StyleSheet, View } from 'react-native';

/** The writer's root view. An `accessible` view hides its children from VoiceOver, so `hasControls` turns that off. */
const WriterFrame = ({ text, width, height, hasControls, testID, children }) => (
  <View
    role="group"
    aria-label={text}
    accessible={!hasControls}
    style={[styles.frame, { width, height }]}
    testID={testID}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  frame: { pointerEvents: 'box-none' },
});

export default WriterFrame;
