import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStackLayout } from '../../../animation/burn/stackLayout.js';
import { COMPOSITED_LAYER } from '../../../styles/compositedLayer.js';
import theme from '../../../styles/theme.js';
import RadialGlow from '../../ui/RadialGlow.js';
import AshHeap from './AshHeap.js';
import StackSheet from './StackSheet.js';

/** `pages`, the first one on top, burning above a growing heap of ash. It fills the space that it is given. */
const BurningStack = ({ pages, progress }) => {
  const [layout, setLayout] = useState(null);
  const handleLayout = ({ nativeEvent }) => setLayout(getStackLayout(nativeEvent.layout));
  const sheetProps = { sheetCount: pages.length, layout, progress };

  return (
    <View style={styles.stage} onLayout={handleLayout} aria-hidden testID="burn-stack">
      <RadialGlow color={theme.colors.ember} opacity={0.3} style={styles.glow} />
      {layout && (
        <View style={[COMPOSITED_LAYER, StyleSheet.absoluteFill]}>
          {pages.map((page, index) => <StackSheet key={page.id} page={page} index={index} {...sheetProps} />).reverse()}
          <AshHeap box={layout.heapBox} progress={progress} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, pointerEvents: 'none' },
  glow: { left: '-45%', top: '-8%', width: '180%', height: '160%' },
});

export default memo(BurningStack);
