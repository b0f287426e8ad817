import { Fragment } from 'react';
import { getSheetOutlinePath } from '../../animation/burn/sheetOutline.js';
import BurnHole from './BurnHole.js';
import HolePatch from './HolePatch.js';
import SheetPaper from './SheetPaper.js';

/** The top sheet of a burn plan, with the holes that open ahead of the front. `children` are SVG elements on it. */
const PerforatedPaper = ({ plan: { geometry, holes }, progress, cornerRadius, children }) => (
  <>
    <SheetPaper
      geometry={geometry}
      region={{ left: 0, top: 0, width: geometry.width, height: geometry.height }}
      outlinePath={getSheetOutlinePath(geometry, holes, cornerRadius)}
    >
      {children}
    </SheetPaper>
    {holes.map((hole, index) => (
      <Fragment key={index}>
        <HolePatch geometry={geometry} hole={hole} progress={progress}>{children}</HolePatch>
        <BurnHole geometry={geometry} hole={hole} progress={progress} />
      </Fragment>
    ))}
  </>
);

export default PerforatedPaper;
