import FadingSheet from './FadingSheet.js';
import Firelight from './Firelight.js';
import PageContent from './PageContent.js';
import RotatedSheet from './RotatedSheet.js';

/** The reduced-motion counterpart of BurningStack. */
const FadingStack = ({ pages, layout: { sheetBox, cornerRadius, scale }, progress }) => (
  <>
    <Firelight />
    {pages.map((page, index) => (
      <RotatedSheet key={page.id} index={index}>
        <FadingSheet width={sheetBox.width} height={sheetBox.height} cornerRadius={cornerRadius} progress={progress}>
          <PageContent page={page} scale={scale} />
        </FadingSheet>
      </RotatedSheet>
    )).reverse()}
  </>
);

export default FadingStack;
