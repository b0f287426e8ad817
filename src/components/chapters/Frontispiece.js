import { Image, StyleSheet, Text, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import { bookTypography } from './bookTypography.js';
import { getChapterLabel } from './chapterLabels.js';
import { ILLUSTRATION_ASPECT_RATIO, ILLUSTRATIONS } from './illustrations.js';
import Ornament from './Ornament.js';
import useScriptVariant from './useScriptVariant.js';

/** A chapter's illustration and title. */
const Frontispiece = ({ chapter: { chapterNo, title, dateline } }) => {
  const { isCompact } = useSizeClass();
  const titleVariant = useScriptVariant();
  const { source, description } = ILLUSTRATIONS[chapterNo];
  return (
    <View style={styles.frontispiece}>
      <View style={styles.frame}>
        <View style={styles.illustration}>
          <Image source={source} accessible aria-label={description} style={styles.image} />
        </View>
      </View>
      <AppText variant="overline" color="paperLabel" style={styles.centered}>{getChapterLabel(chapterNo)}</AppText>
      <AppText
        variant={titleVariant}
        color="replyInk"
        role="heading"
        aria-level={1}
        maxFontSizeMultiplier={1.15}
        style={[styles.centered, isCompact ? styles.compactTitle : styles.title]}
      >
        {title}
      </AppText>
      <Ornament />
      <Text style={[styles.dateline, styles.centered]}>{dateline}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  frontispiece: { gap: 6, marginBottom: 16 },
  frame: { marginBottom: 26, padding: 6, borderWidth: 1, borderColor: theme.colors.paperLabel },
  illustration: { aspectRatio: ILLUSTRATION_ASPECT_RATIO, backgroundColor: theme.colors.night },
  image: { width: '100%', height: '100%' },
  centered: { textAlign: 'center' },
  title: { fontSize: 52, lineHeight: 72 },
  compactTitle: { fontSize: 38, lineHeight: 52 },
  dateline: { ...bookTypography.body, ...bookTypography.italic, color: theme.colors.paperLabel },
});

export default Frontispiece;
