import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import usePaywallStore from '../stores/paywallStore.js';

/** Returns openPaywall({reason, chapterNo}, resumeAction). `resumeAction` runs after a purchase. */
const usePaywall = () => {
  const navigation = useNavigation();
  return useCallback((params, resumeAction = null) => {
    usePaywallStore.getState().setInterruptedAction(resumeAction);
    navigation.navigate('Pacts', params);
  }, [navigation]);
};

export default usePaywall;
