import { useDerivedValue, useReducedMotion } from 'react-native-reanimated';
import { getSheetProgress } from '../../../animation/burn/stackLayout.js';
import theme from '../../../styles/theme.js';
import BurningSheet from '../BurningSheet.js';
import CoveredSheet from './CoveredSheet.js';
import FadingSheet from './FadingSheet.js';
import PageContent from './PageContent.js';

// From the top of the stack down. The lowest sheet only smoulders, which leaves its ember edge in view.
const SHEET_VARIANTS = [
  { rotation: '-4deg', offsetX: -6, frontAngle: 0.5 },
  { rotation: '0deg', offsetX: 0, frontAngle: 0.46, color: '#8a6840', hasFlames: true },
  { rotation: '5deg', offsetX: -2, frontAngle: 0.42, color: '#6b4c2b', hasFlames: false },
];

/** One page of the stack. `index` counts from the top, and `progress` is that of the whole stack. */
const StackSheet = ({ page, index, sheetCount, layout, progress }) => {
  const isMotionReduced = useReducedMotion();
  const sheetProgress = useDerivedValue(() => getSheetProgress(progress.get(), index, sheetCount));
  const { rotation, offsetX, ...variantProps } = SHEET_VARIANTS[index];
  const { left, top, width, height } = layout.sheetBox;
  const sheetProps = {
    width,
    height,
    cornerRadius: theme.radius.small * layout.scale,
    style: { position: 'absolute', left: left + offsetX, top, transform: [{ rotate: rotation }] },
  };
  const isTopSheet = index === 0;
  // Little of a covered page shows, so its reply, the costliest part to draw, is left out.
  const content = <PageContent page={isTopSheet ? page : { ...page, replyText: '' }} scale={layout.scale} />;

  if (isMotionReduced) {
    return <FadingSheet {...sheetProps} progress={progress}>{content}</FadingSheet>;
  }
  const Sheet = isTopSheet ? BurningSheet : CoveredSheet;
  return <Sheet {...sheetProps} {...variantProps} progress={sheetProgress} seed={page.id}>{content}</Sheet>;
};

export default StackSheet;
