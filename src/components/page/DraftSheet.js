import usePageActions from '../../hooks/usePageActions.js';
import useDraftStore, { selectHasSketch } from '../../stores/draftStore.js';
import useSealStore from '../../stores/sealStore.js';
import useSheetStore from '../../stores/sheetStore.js';
import DeskControl from '../desk/DeskControl.js';
import AppText from '../ui/AppText.js';
import PillButton from '../ui/PillButton.js';
import PageDate from './PageDate.js';
import PageFooter from './PageFooter.js';
import RejectionNote from './RejectionNote.js';
import TypedEntry from './TypedEntry.js';

/** Everything on the unsealed page except its ink. */
const DraftSheet = ({ layout }) => {
  const tool = useDraftStore((state) => state.tool);
  const hasTypedText = useDraftStore(({ draft }) => draft.typedText !== '');
  const hasSketch = useDraftStore(selectHasSketch);
  const isSealing = useSealStore((state) => state.isSealing);
  const rejection = useSheetStore((state) => state.rejection);
  const { describeSketch } = usePageActions();

  return (
    <>
      <PageDate layout={layout} />
      {(tool === 'keyboard' || hasTypedText) && (
        <TypedEntry layout={layout} isActive={tool === 'keyboard'} isEditable={!isSealing} />
      )}
      <PageFooter layout={layout}>
        {hasSketch && (
          <DeskControl
            as={PillButton}
            label="Show him"
            icon="eye-outline"
            variant="primary"
            isSmall
            onPress={describeSketch}
            testID="show-him"
          />
        )}
        {!hasSketch && tool === 'sketch' && (
          <AppText variant="captionBold" color="paperLabel">
            Drawing mode: sketch anything, then show it to him.
          </AppText>
        )}
      </PageFooter>
      {rejection && <RejectionNote layout={layout} rejection={rejection} />}
    </>
  );
};

export default DraftSheet;
