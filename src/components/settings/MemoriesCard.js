import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { listAllMemories } from '../../rules/memory/memoryState.js';
import useMemoryStore from '../../stores/memoryStore.js';
import { formatCount } from '../../utils/text.js';
import PillButton from '../ui/PillButton.js';
import CatalogueArt from './art/CatalogueArt.js';
import CardContent from './CardContent.js';
import { cardStyles } from './cardStyles.js';

const MemoriesCard = () => {
  const navigation = useNavigation();
  const memoryCount = useMemoryStore(({ memoryState }) => listAllMemories(memoryState).length);
  return (
    <View style={cardStyles.card}>
      <CardContent
        title={memoryCount === 0 ? 'No memories yet' : formatCount(memoryCount, 'memory', 'memories')}
        description={memoryCount === 0 ? 'He notes what you tell him.' : 'Read them, and strike out any one.'}
        art={<CatalogueArt size={96} isEmpty={memoryCount === 0} />}
        glowColor="brassDark"
      />
      <PillButton
        label="What he remembers"
        icon="cards-outline"
        isSmall
        onPress={() => navigation.navigate('Memories')}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});

export default MemoriesCard;
