import { memo } from 'react';
import useProfileStore from '../../stores/profileStore.js';
import useSheetStore from '../../stores/sheetStore.js';
import Bookplate from './Bookplate.js';
import DraftSheet from './DraftSheet.js';
import LiveSheet from './LiveSheet.js';
import PageCanvas from './PageCanvas.js';
import Paper from './Paper.js';
import ReviewSheet from './ReviewSheet.js';

const CONTENT_BY_KIND = { draft: DraftSheet, live: LiveSheet, review: ReviewSheet };

const Sheet = ({ layout, sheet }) => {
  const isFirstPage = useProfileStore(({ trust }) => trust.lastSealedAt === null);
  const hasRejection = useSheetStore(({ rejection }) => rejection !== null);
  const Content = CONTENT_BY_KIND[sheet.kind];
  return (
    <>
      <Paper isMirrored={layout.isLeftHanded} />
      {isFirstPage && sheet.kind === 'draft' && !hasRejection && <Bookplate layout={layout} />}
      <PageCanvas layout={layout} sheet={sheet} />
      <Content key={sheet.entryId} layout={layout} sheet={sheet} />
    </>
  );
};

export default memo(Sheet);
