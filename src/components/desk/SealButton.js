import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import useSheetStore from '../../stores/sheetStore.js';
import { COMPOSITING_HINT } from '../../styles/compositedLayer.js';
import AppText from '../ui/AppText.js';
import WaxSealArt from './art/WaxSealArt.js';
import DeskCaption from './DeskCaption.js';
import DeskControl from './DeskControl.js';

const SealButton = ({ layout, isSealing, onPress }) => {
  const isDraftShown = useSheetStore(({ sheet }) => sheet.kind === 'draft');
  const idleCaption = isDraftShown ? 'Tap to seal' : 'Fresh page';
  const pressDepth = useSharedValue(0);
  const stampStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - 0.1 * pressDepth.get() }, { rotate: `${-8 * pressDepth.get()}deg` }],
  }));

  useEffect(() => {
    pressDepth.set(withSpring(isSealing ? 1 : 0));
  }, [isSealing, pressDepth]);

  return (
    <DeskControl
      aria-label={isDraftShown ? 'Seal the page' : 'Turn to a fresh page'}
      aria-busy={isSealing}
      onPress={isDraftShown ? onPress : useSheetStore.getState().showDraft}
      style={[styles.button, layout.isLeftHanded && styles.mirrored]}
      testID="seal"
    >
      <DeskCaption>
        <AppText variant="captionBold" color="paperLabel" maxFontSizeMultiplier={1.4}>
          {isSealing ? 'Sealing…' : idleCaption}
        </AppText>
      </DeskCaption>
      <Animated.View style={stampStyle} aria-hidden>
        <WaxSealArt scale={Math.max(0.76, layout.objectScale)} />
      </Animated.View>
    </DeskControl>
  );
};

const styles = StyleSheet.create({
  button: { ...COMPOSITING_HINT, flexDirection: 'row', alignItems: 'center', gap: 8 },
  mirrored: { flexDirection: 'row-reverse' },
});

export default SealButton;
