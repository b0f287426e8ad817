import { range, rangeRight } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRectCentre } from '../../../animation/effects/placement.js';
import {
  createMemoriaPlan,
  getBookPose,
  getDatePose,
  getMoonGlowPose,
  getZoomPose,
  LEAF_COUNT,
  listDateLabels,
} from '../../../animation/memoria/memoriaPlan.js';
import useClockStore from '../../../stores/clockStore.js';
import theme from '../../../styles/theme.js';
import { getLocalDate } from '../../../utils/dates.js';
import PageDate from '../../page/PageDate.js';
import Paper from '../../page/Paper.js';
import AppText from '../../ui/AppText.js';
import RadialGlow from '../../ui/RadialGlow.js';
import CroppedSvg from '../../ink/CroppedSvg.js';
import InkPath from '../shared/InkPath.js';
import PosedView from '../shared/PosedView.js';
import LeafFace from './LeafFace.js';
import MoonPhase from './MoonPhase.js';
import StarTrails from './StarTrails.js';

const COVER_COLOR = '#4a141b';

/** The page shrinks into an open book, whose leaves turn back by one month under the phases of the moon. */
const Memoria = ({ strokes, layout, clock }) => {
  const today = useClockStore(({ now }) => getLocalDate(now));
  const plan = useMemo(() => createMemoriaPlan(layout), [layout]);
  const leftSide = { side: 'left', rect: plan.leftRect };
  const rightSide = { side: 'right', rect: plan.rightRect };
  const [risingSide, landingSide] = layout.isLeftHanded ? [rightSide, leftSide] : [leftSide, rightSide];
  const bookMotion = { ...plan.zoom, pivot: getRectCentre(landingSide.rect) };
  return (
    <>
      <View style={styles.backdrop} aria-hidden>
        <StarTrails layout={layout} bookRect={plan.bookRect} />
        <View style={[styles.book, plan.bookRect]}>
          <View style={styles.cover} />
          <View style={styles.pageEdges} />
        </View>
      </View>
      <PosedView clock={clock} motion={plan.moonGlow} getPose={getMoonGlowPose}>
        <RadialGlow color={theme.colors.text} opacity={0.7} style={StyleSheet.absoluteFill} />
      </PosedView>
      {plan.moons.map((motion) => <MoonPhase key={motion.frameIndex} motion={motion} clock={clock} />)}
      {listDateLabels(today).map((label, index) => (
        <PosedView key={label} clock={clock} motion={{ rect: plan.dateRect, index }} getPose={getDatePose}>
          <AppText variant="script" color="amberLight" allowFontScaling={false} style={styles.date}>{label}</AppText>
        </PosedView>
      ))}
      <PosedView clock={clock} motion={plan.zoom} getPose={getZoomPose} style={styles.page}>
        <Paper isMirrored={layout.isLeftHanded} />
        <PageDate layout={layout} />
        <View><CroppedSvg rect={plan.zoom.rect}><InkPath strokes={strokes} /></CroppedSvg></View>
      </PosedView>
      <PosedView clock={clock} motion={bookMotion} getPose={getBookPose}>
        {rangeRight(LEAF_COUNT + 1).map((leafIndex) => (
          <LeafFace key={leafIndex} {...risingSide} leafIndex={leafIndex} isRising clock={clock} />
        ))}
        {range(LEAF_COUNT).map((leafIndex) => (
          <LeafFace key={leafIndex} {...landingSide} leafIndex={leafIndex} isRising={false} clock={clock} />
        ))}
      </PosedView>
    </>
  );
};

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: theme.colors.nightSunken },
  // An opaque background lets the compositor skip the layers below.
  page: { backgroundColor: theme.colors.paper },
  date: { fontSize: 52, lineHeight: 84, textAlign: 'center' },
  book: { position: 'absolute' },
  cover: {
    position: 'absolute',
    top: -10,
    bottom: -15,
    left: -18,
    right: -18,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: theme.colors.brassDark,
    backgroundColor: COVER_COLOR,
    boxShadow: theme.shadows.onNight,
  },
  pageEdges: {
    position: 'absolute',
    top: 2,
    bottom: -5,
    left: -7,
    right: -7,
    borderRadius: 3,
    backgroundColor: theme.colors.paperEdge,
  },
});

export default {
  Component: Memoria,
  description: 'The leaves turn back a month, and the moon runs backward through its phases.',
  durationMs: 4600,
  stillFrameMs: 3400,
};
