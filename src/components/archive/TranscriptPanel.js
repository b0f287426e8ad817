import useArchiveStore from '../../stores/archiveStore.js';
import Panel from '../ui/Panel.js';
import HighlightedText from './HighlightedText.js';

/** The recognised text of a page with ink. A typed page shows its text on the sheet instead. */
const TranscriptPanel = ({ entry }) => {
  const query = useArchiveStore((state) => state.query);
  return entry.strokeCount > 0 && entry.recognizedText !== '' && (
    <Panel title={entry.isCorrected ? 'What he read, as you corrected it' : 'What he read'}>
      <HighlightedText text={entry.recognizedText} query={query} selectable testID="archive-text" />
    </Panel>
  );
};

export default TranscriptPanel;
