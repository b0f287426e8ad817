import { StyleSheet, View } from 'react-native';
import { GestureDetector, useHoverGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING = { damping: 7, stiffness: 110, mass: 1 };

/** Rotates `children` by `degrees` about `transformOrigin` while a pencil or mouse hovers over them. */
const HoverSway = ({ degrees, transformOrigin, isMirrored, children }) => {
  const angle = useSharedValue(0);
  const hoverGesture = useHoverGesture({
    // Otherwise hovering suspends presses and pointer events on Android.
    cancelsJSResponder: false,
    onBegin: () => {
      'worklet';
      angle.set(withSpring(degrees, SPRING));
    },
    onFinalize: () => {
      'worklet';
      angle.set(withSpring(0, SPRING));
    },
  });
  const swayStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  return (
    <GestureDetector gesture={hoverGesture}>
      <View style={isMirrored && styles.mirrored} aria-hidden>
        <Animated.View style={[{ transformOrigin }, swayStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

export default HoverSway;
