import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import theme from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const createRenderer = (icon, color) => ({ text1, text2, isVisible }) => isVisible && (
  <View role="alert" aria-live="assertive" style={styles.toast}>
    <Icon name={icon} color={color} />
    <View style={styles.message}>
      <AppText variant="label">{text1}</AppText>
      {text2 ? <AppText variant="caption" color="textMuted">{text2}</AppText> : null}
    </View>
  </View>
);

const RENDERERS = {
  error: createRenderer('alert-circle-outline', 'danger'),
  info: createRenderer('feather', 'amber'),
  success: createRenderer('check', 'amber'),
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return <Toast config={RENDERERS} topOffset={insets.top + 20} visibilityTime={6000} />;
};

const styles = StyleSheet.create({
  toast: {
    maxWidth: 520,
    marginHorizontal: 16,
    paddingHorizontal: 22,
    paddingVertical: 14,
    gap: 14,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: theme.radius.large,
    backgroundColor: theme.colors.nightHigh,
    boxShadow: theme.shadows.onPaper,
  },
  message: { flexShrink: 1 },
});

export default ToastHost;
