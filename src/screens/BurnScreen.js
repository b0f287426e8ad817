import { useCallback, useLayoutEffect, useState } from 'react';
import BurnConfirmation from '../components/burn/confirmation/BurnConfirmation.js';
import BurnScene from '../components/burn/scene/BurnScene.js';

const BurnScreen = ({ navigation }) => {
  const [preview, setPreview] = useState(null);
  const openArchive = useCallback(() => navigation.popTo('Archive'), [navigation]);
  const handleDeleted = (loadedPreview) => (loadedPreview.pages.length > 0 ? setPreview(loadedPreview) : openArchive());

  // The iOS back swipe would cancel a left-to-right pen stroke.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return preview ? <BurnScene {...preview} onExit={openArchive} /> : <BurnConfirmation onDeleted={handleDeleted} />;
};

export default BurnScreen;
