import { StyleSheet } from 'react-native';
import theme from '../../styles/theme.js';

export const cardStyles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 14,
    paddingVertical: 20,
    paddingHorizontal: 24,
    borderRadius: theme.radius.large,
    overflow: 'hidden',
    backgroundColor: theme.colors.nightMid,
  },
});
