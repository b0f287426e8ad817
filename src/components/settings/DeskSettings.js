import { StyleSheet, View } from 'react-native';
import useSettingsStore from '../../stores/settingsStore.js';
import CardRow from '../ui/CardRow.js';
import BellArt from './art/BellArt.js';
import CandleArt from './art/CandleArt.js';
import ReplySampleArt from './art/ReplySampleArt.js';
import SwitchCard from './SwitchCard.js';
import WritingHandCard from './WritingHandCard.js';

const DeskSettings = () => {
  const { settings, updateSettings } = useSettingsStore();
  return (
    <View style={styles.rows}>
      <CardRow weights={[6, 5]} style={styles.row}>
        <WritingHandCard selectedHand={settings.hand} onChange={(hand) => updateSettings({ hand })} />
        <SwitchCard
          title="Sound"
          description="Paper, wax and the scratch of his nib."
          art={<BellArt isRinging={settings.sound} />}
          glowColor="brass"
          isOn={settings.sound}
          onChange={(sound) => updateSettings({ sound })}
        />
      </CardRow>
      <CardRow weights={[5, 6]} style={styles.row}>
        <SwitchCard
          title="October candle"
          description="Lit at dusk, from 24 to 31 October."
          art={<CandleArt isLit={settings.isCandleLitByDefault} />}
          glowColor="ember"
          isOn={settings.isCandleLitByDefault}
          onChange={(isCandleLitByDefault) =>
            updateSettings({ isCandleLitByDefault, candleHeldDate: null, candleLitDate: null })}
        />
        <SwitchCard
          title="Replies in plain type"
          description="Easier to read than his copperplate."
          art={<ReplySampleArt isPlainType={settings.isPlainType} />}
          glowColor="userInkBleed"
          isOn={settings.isPlainType}
          onChange={(isPlainType) => updateSettings({ isPlainType })}
        />
      </CardRow>
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { flexGrow: 1, gap: 12 },
  row: { flexGrow: 1 },
});

export default DeskSettings;
