import { ImageBackground, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import paperImage from './src/assets/images/paper.jpg';
import PillButton from './src/components/ui/PillButton.js';

const App = () => {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(0.9) }));
  return (
    <GestureHandlerRootView>
      <ImageBackground source={paperImage} style={StyleSheet.absoluteFill} />
      <Animated.View style={fadeStyle}><PillButton label="Inkwake" icon="feather" variant="primary" /></Animated.View>
    </GestureHandlerRootView>
  );
};

export default App;
