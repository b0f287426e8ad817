import { useDerivedValue, useReducedMotion } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';
import { getSheetProgress } from '../../../animation/burn/stackLayout.js';
import theme from '../../../styles/theme.js';
import BurningSheet from '../BurningSheet.js';
import FadingSheet from './FadingSheet.js';
import PageContent from './PageContent.js';

// From the top of the stack down. The lowest sheet only smoulders, which leaves its ember edge in view.
const SHEET_VARIANTS = [
  { rotation: '-4deg', offsetX: -6, frontAngle: 0.5, shadeOpacity: 0, hasFlames: true },
  { rotation: '0deg', offsetX: 0, frontAngle: 0.46, shadeOpacity: 0.5, hasFlames: true },
  { rotation: '5deg', offsetX: -2, frontAngle: 0.42, shadeOpacity: 0.66, hasFlames: false },
];

/** One page of the stack. `index` counts from the top, and `progress` is that of the whole stack. */
const StackSheet = ({ page, index, sheetCount, layout, progress }) => {
  const isMotionReduced = useReducedMotion();
  const sheetProgress = useDerivedValue(() => getSheetProgress(progress.get(), index, sheetCount));
  const { rotation, offsetX, frontAngle, shadeOpacity, hasFlames } = SHEET_VARIANTS[index];
  const { left, top, width, height } = layout.sheetBox;
  const sheetProps = {
    width,
    height,
    cornerRadius: theme.radius.small * layout.scale,
    style: { position: 'absolute', left: left + offsetX, top, transform: [{ rotate: rotation }] },
  };
  const content = (
    <>
      <PageContent page={page} scale={layout.scale} />
      <Rect width={width} height={height} fill={theme.colors.paperShadow} fillOpacity={shadeOpacity} />
    </>
  );

  if (isMotionReduced) {
    return <FadingSheet {...sheetProps} progress={progress}>{content}</FadingSheet>;
  }
  return (
    <BurningSheet {...sheetProps} progress={sheetProgress} seed={page.id} frontAngle={frontAngle} hasFlames={hasFlames}>
      {content}
    </BurningSheet>
  );
};

export default StackSheet;
