import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getStackLayout } from '../../../animation/burn/stackLayout.js';
import { COMPOSITED_LAYER } from '../../../styles/compositedLayer.js';
import AshHeap from './AshHeap.js';
import BurningStack from './BurningStack.js';
import FadingStack from './FadingStack.js';

/** `pages`, the first one on top, burning above a growing heap of ash. It fills the space that it is given. */
const BurnStage = ({ pages, progress }) => {
  const [layout, setLayout] = useState(null);
  const handleLayout = ({ nativeEvent }) => setLayout(getStackLayout(nativeEvent.layout));
  const Stack = useReducedMotion() ? FadingStack : BurningStack;

  return (
    <View style={styles.stage} onLayout={handleLayout} aria-hidden testID="burn-stack">
      {layout && pages.length > 0 && (
        <View style={[COMPOSITED_LAYER, layout.sheetBox]}>
          <Stack pages={pages} layout={layout} progress={progress} />
        </View>
      )}
      {layout && <AshHeap box={layout.heapBox} progress={progress} />}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, pointerEvents: 'none' },
});

export default memo(BurnStage);
