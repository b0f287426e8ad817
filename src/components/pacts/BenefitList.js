import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import { listBenefits } from './pactText.js';

const BenefitList = ({ tier }) => (
  <View role="list" style={styles.list}>
    {listBenefits(tier).map(({ icon, label }) => (
      <View key={label} role="listitem" style={styles.benefit}>
        <Icon name={icon} size={20} color="amberLight" />
        <AppText style={styles.label}>{label}</AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: 8 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flexShrink: 1 },
});

export default BenefitList;
