import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';
import AppText from './AppText.js';

const ScreenTitle = ({ overline, title, description, style }) => {
  const { isCompact } = useSizeClass();
  return (
    <View style={style}>
      <AppText variant="overline" color="amber">{overline}</AppText>
      <AppText variant={isCompact ? 'titleCompact' : 'title'} role="heading" aria-level={1} maxFontSizeMultiplier={1.15}>
        {title}
      </AppText>
      {description && <AppText color="textMuted" style={styles.description}>{description}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  description: { marginTop: 8 },
});

export default ScreenTitle;
