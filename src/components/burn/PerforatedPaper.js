import { getSheetOutlinePath } from '../../animation/burn/sheetOutline.js';
import BurnHole from './BurnHole.js';
import SheetPaper from './SheetPaper.js';

/** The top sheet of a burn plan, with the holes that open ahead of the front. `children` are SVG elements on it. */
const PerforatedPaper = ({ plan: { geometry, holes }, progress, cornerRadius = 0, holeStyle, children }) => (
  <>
    <SheetPaper
      geometry={geometry}
      region={{ left: 0, top: 0, width: geometry.width, height: geometry.height }}
      outlinePath={getSheetOutlinePath(geometry, holes, cornerRadius)}
    >
      {children}
    </SheetPaper>
    {holes.map((hole, index) => (
      <BurnHole key={index} geometry={geometry} hole={hole} progress={progress} style={holeStyle}>{children}</BurnHole>
    ))}
  </>
);

export default PerforatedPaper;
