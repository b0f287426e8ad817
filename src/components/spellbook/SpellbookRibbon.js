import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';
import RibbonArt from '../desk/art/RibbonArt.js';

/** Positioned from the top of the window, since a scroll view would clip it at the safe area. */
const SpellbookRibbon = () => {
  const { isWide, isCompact } = useSizeClass();
  return (
    <View style={[styles.ribbon, isWide ? styles.wide : styles.narrow, isCompact && styles.compact]} aria-hidden>
      <RibbonArt scale={isCompact ? 0.6 : 1} />
    </View>
  );
};

const styles = StyleSheet.create({
  ribbon: { position: 'absolute', top: -40, pointerEvents: 'none' },
  wide: { left: 278 },
  narrow: { right: 48 },
  compact: { top: -4, right: 16 },
});

export default SpellbookRibbon;
