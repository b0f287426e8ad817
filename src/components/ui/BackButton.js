import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import PillButton from './PillButton.js';

const BackButton = ({ label = 'Back to the page' }) => {
  const navigation = useNavigation();
  return (
    <PillButton
      label={label}
      icon="arrow-left"
      isSmall
      onPress={() => navigation.goBack()}
      style={styles.button}
      testID="back"
    />
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});

export default BackButton;
