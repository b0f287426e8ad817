import { ScrollView, StyleSheet, View } from 'react-native';
import useSheetStore from '../../stores/sheetStore.js';
import DeskControl from '../desk/DeskControl.js';
import AppText from '../ui/AppText.js';
import PillButton from '../ui/PillButton.js';
import PaperSlip from './PaperSlip.js';

const HELPLINES = [
  { region: 'UK and Ireland', contact: 'Call Samaritans on 116 123' },
  { region: 'US and Canada', contact: 'Call or text 988' },
  { region: 'Australia', contact: 'Call Lifeline on 13 11 14' },
  { region: 'Elsewhere', contact: 'findahelpline.com' },
];

const HelpCard = ({ layout }) => (
  <View style={[styles.area, layout.contentRect]}>
    <PaperSlip role="alert" style={styles.card} testID="help-card">
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="subheading" color="paperHeading">
          You do not have to face this alone
        </AppText>
        <AppText color="paperHeading">
          This diary is not a person. If you are thinking of hurting yourself, please talk to someone you trust, or to
          one of these. If you are in danger now, call your emergency number.
        </AppText>
        <View style={styles.helplines}>
          {HELPLINES.map(({ region, contact }) => (
            <View key={region} style={styles.helpline}>
              <AppText variant="overline" color="paperLabel">
                {region}
              </AppText>
              <AppText variant="label" color="paperHeading" selectable>
                {contact}
              </AppText>
            </View>
          ))}
        </View>
        <DeskControl
          as={PillButton}
          label="Close"
          variant="onPaper"
          isSmall
          onPress={() => useSheetStore.getState().setHelpCardVisible(false)}
          style={styles.close}
        />
      </ScrollView>
    </PaperSlip>
  </View>
);

const styles = StyleSheet.create({
  area: { position: 'absolute', alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  card: { width: '100%', maxWidth: 680, maxHeight: '100%' },
  content: { padding: 24, gap: 10 },
  helplines: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  helpline: { flexGrow: 1, flexBasis: 240 },
  close: { alignSelf: 'flex-end' },
});

export default HelpCard;
