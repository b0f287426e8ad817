import { StyleSheet, TextInput } from 'react-native';
import { MAX_PAGE_CHARACTERS } from '../../constants/limits.js';
import useDraftStore from '../../stores/draftStore.js';
import theme from '../../styles/theme.js';
import { formatCount } from '../../utils/text.js';
import AppText from '../ui/AppText.js';
import PaperSlip from './PaperSlip.js';

const PADDING = 14;
const COLLAPSED_HEIGHT = 96;

const TypedEntry = ({ layout, isActive, isEditable }) => {
  const typedText = useDraftStore(({ draft }) => draft.typedText);
  const { setTypedText, setTool } = useDraftStore.getState();
  const { left, top, width, height } = layout.contentRect;
  const frame = { left: left - PADDING, top: top - PADDING, width: width - PADDING };
  const excessCount = typedText.length - MAX_PAGE_CHARACTERS;

  return (
    <PaperSlip style={[styles.slip, frame]}>
      <TextInput
        key={isActive}
        multiline
        autoFocus={isActive}
        readOnly={!isEditable}
        value={typedText}
        onChangeText={setTypedText}
        onFocus={() => setTool('keyboard')}
        aria-label="Type your page"
        placeholder="Type your page, then seal it"
        placeholderTextColor={theme.colors.paperLabel}
        style={[styles.input, { height: isActive ? height * 0.4 : COLLAPSED_HEIGHT }]}
        testID="typed-entry"
      />
      {excessCount > 0 && (
        <AppText variant="captionBold" color="wax" role="alert" style={styles.error}>
          This is {formatCount(excessCount, 'character')} more than a page holds. Move some to the next page.
        </AppText>
      )}
    </PaperSlip>
  );
};

const styles = StyleSheet.create({
  slip: { position: 'absolute' },
  input: { ...theme.typography.typed, padding: PADDING, color: theme.colors.userInk, textAlignVertical: 'top' },
  error: { paddingHorizontal: PADDING, paddingBottom: 10 },
});

export default TypedEntry;
