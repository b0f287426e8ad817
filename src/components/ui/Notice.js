import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const Notice = ({ icon, title, message, isError = false, children, ...viewProps }) => (
  <View {...viewProps} style={styles.notice}>
    <Icon name={icon} color={isError ? 'danger' : 'amber'} />
    <View style={styles.text}>
      <AppText variant="label" color={isError ? 'danger' : 'text'}>{title}</AppText>
      <AppText variant="caption" color="textMuted">{message}</AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 16,
    paddingHorizontal: 20,
    borderRadius: theme.radius.medium,
    backgroundColor: theme.colors.nightHigh,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: 2 },
});

export default Notice;
