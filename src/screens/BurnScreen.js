import { useCallback, useLayoutEffect, useState } from 'react';
import BurnConfirmation from '../components/burn/confirmation/BurnConfirmation.js';
import BurnScene from '../components/burn/scene/BurnScene.js';

const BurnScreen = ({ navigation }) => {
  const [preview, setPreview] = useState(null);
  const openArchive = useCallback(() => navigation.popTo('Archive'), [navigation]);

  // The iOS back swipe would cancel a left-to-right pen stroke.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return preview ? <BurnScene {...preview} onExit={openArchive} /> : <BurnConfirmation onDeleted={setPreview} />;
};

export default BurnScreen;
