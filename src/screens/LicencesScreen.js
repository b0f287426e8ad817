import { SectionList, StyleSheet, View } from 'react-native';
import Epigraph from '../components/ui/Epigraph.js';
import LicenceCard from '../components/settings/LicenceCard.js';
import SectionHeading from '../components/ui/SectionHeading.js';
import SidebarLayout from '../components/ui/SidebarLayout.js';
import { LICENCE_SECTIONS } from '../content/licences.js';
import useSizeClass from '../hooks/useSizeClass.js';

const renderList = ({ header, contentContainerStyle }) => (
  <SectionList
    sections={LICENCE_SECTIONS}
    keyExtractor={({ name }) => name}
    renderItem={({ item }) => <LicenceCard credit={item} />}
    renderSectionHeader={({ section }) => <SectionHeading title={section.title} style={styles.heading} />}
    renderSectionFooter={() => <View style={styles.sectionGap} />}
    stickySectionHeadersEnabled={false}
    ListHeaderComponent={header}
    contentContainerStyle={contentContainerStyle}
  />
);

const LicencesScreen = () => {
  const { isWide } = useSizeClass();
  return (
    <SidebarLayout
      overline="The colophon"
      title="Licences"
      description="Inkwake is made with the work of others. Tap a name to read its terms."
      backLabel="Back to settings"
      sidebar={isWide && <Epigraph text="A librarian always records what he has borrowed." />}
      renderList={renderList}
      testID="licences-screen"
    />
  );
};

const styles = StyleSheet.create({
  heading: { marginBottom: 14 },
  sectionGap: { height: 18 },
});

export default LicencesScreen;
