import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import useSizeClass from '../../hooks/useSizeClass.js';
import { getContentPadding, SIDEBAR_WIDTH } from '../../rules/sidebarLayout.js';
import BackButton from './BackButton.js';
import NightBackground from './NightBackground.js';
import ScreenTitle from './ScreenTitle.js';

/**
 * The frame of every night screen: a title column beside the content on wide windows, above it on narrower ones.
 * Content is `children`, or `renderList({ header, contentContainerStyle })` for a virtualised list.
 */
const SidebarLayout = ({ overline, title, description, backLabel, sidebar, children, renderList, testID }) => {
  const { isWide, isCompact } = useSizeClass();
  const titleColumn = (
    <>
      <BackButton label={backLabel} />
      <ScreenTitle overline={overline} title={title} description={description} style={isWide && styles.wideTitle} />
      {sidebar}
    </>
  );
  const header = isWide ? null : <View style={styles.header}>{titleColumn}</View>;
  const contentPadding = getContentPadding({ isWide, isCompact });
  const contentContainerStyle = [styles.content, contentPadding, isCompact && styles.compactContent];

  return (
    <NightBackground testID={testID}>
      <SafeAreaView style={styles.columns}>
        {isWide && (
          <ScrollView style={styles.sidebar} contentContainerStyle={styles.sidebarContent}>{titleColumn}</ScrollView>
        )}
        <View style={styles.main}>
          {renderList ? renderList({ header, contentContainerStyle }) : (
            <ScrollView contentContainerStyle={contentContainerStyle} keyboardShouldPersistTaps="handled" tabIndex={0}>
              {header}
              <View style={styles.sections}>{children}</View>
            </ScrollView>
          )}
        </View>
      </SafeAreaView>
    </NightBackground>
  );
};

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: { width: SIDEBAR_WIDTH, flexGrow: 0 },
  sidebarContent: { flexGrow: 1, gap: 24, paddingVertical: 36, paddingLeft: 40, paddingRight: 16 },
  wideTitle: { marginTop: 48, marginLeft: 8 },
  header: { gap: 24, marginBottom: 28 },
  main: { flex: 1 },
  content: { flexGrow: 1, paddingVertical: 36 },
  compactContent: { paddingVertical: 20 },
  sections: { flexGrow: 1, gap: 16 },
});

export default SidebarLayout;
