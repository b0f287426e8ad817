import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DeskSettings from '../components/settings/DeskSettings.js';
import EraseDialog from '../components/settings/EraseDialog.js';
import MemoriesCard from '../components/settings/MemoriesCard.js';
import PrivacyNote from '../components/settings/PrivacyNote.js';
import SubscriptionCard from '../components/settings/SubscriptionCard.js';
import CardRow from '../components/ui/CardRow.js';
import Epigraph from '../components/ui/Epigraph.js';
import PillButton from '../components/ui/PillButton.js';
import SectionHeading from '../components/ui/SectionHeading.js';
import SidebarLayout from '../components/ui/SidebarLayout.js';
import useSizeClass from '../hooks/useSizeClass.js';

const SettingsScreen = ({ navigation }) => {
  const { isWide } = useSizeClass();
  const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);

  const footer = (
    <View style={[styles.footer, !isWide && styles.narrowFooter]}>
      <Epigraph text="Arrange the desk as you please. I take up very little room." />
      <View style={[styles.buttons, !isWide && styles.buttonRow]}>
        <PillButton label="Licences" icon="script-text-outline" onPress={() => navigation.navigate('Licences')} />
        <PillButton label="Forget me" icon="eraser" variant="caution" onPress={() => setIsEraseDialogOpen(true)} />
      </View>
    </View>
  );

  return (
    <>
      <SidebarLayout
        overline="Inside the clasp"
        title="Settings"
        description="How the desk is laid, and what passes between the two of you."
        backLabel="Back to the archive"
        sidebar={isWide && footer}
        testID="settings-screen"
      >
        <SectionHeading title="Your desk" />
        <DeskSettings />
        <SectionHeading title="You and Mr Vell" style={styles.laterHeading} />
        <CardRow weights={[2, 3]} style={styles.cards}>
          <MemoriesCard />
          <SubscriptionCard />
        </CardRow>
        <PrivacyNote />
        {!isWide && footer}
      </SidebarLayout>
      {isEraseDialogOpen && <EraseDialog onClose={() => setIsEraseDialogOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  laterHeading: { marginTop: 8 },
  cards: { flexGrow: 0.5 },
  footer: { flexGrow: 1, justifyContent: 'space-between', gap: 24, paddingTop: 8 },
  narrowFooter: { flexDirection: 'column-reverse', gap: 8 },
  buttons: { gap: 12, marginRight: 48 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', marginRight: 0 },
});

export default SettingsScreen;
