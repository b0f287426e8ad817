import { useEffect, useMemo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { createAurumPlan } from '../../../animation/aurum/aurumPlan.js';
import {
  getDriftingFlakePose,
  getGildedInkPose,
  getGlintPose,
  getLandingFlakePose,
  getLetterPose,
  getPlainInkPose,
  getVellumPose,
} from '../../../animation/aurum/aurumPoses.js';
import firstFlakeImage from '../../../assets/effects/aurum/flake0.png';
import secondFlakeImage from '../../../assets/effects/aurum/flake1.png';
import glintImage from '../../../assets/effects/aurum/glint.png';
import vellumImage from '../../../assets/effects/aurum/vellum.png';
import useSettingsStore from '../../../stores/settingsStore.js';
import theme from '../../../styles/theme.js';
import AppText from '../../ui/AppText.js';
import PosedInk from '../shared/PosedInk.js';
import PosedView from '../shared/PosedView.js';
import Sprite from '../shared/Sprite.js';
import SpriteGroup from '../shared/SpriteGroup.js';
import GildedFrame from './GildedFrame.js';
import GoldLetters from './GoldLetters.js';

const FLAKE_IMAGES = [firstFlakeImage, secondFlakeImage];
const EMPTY_TEXT_LINE = 'Write me a line, and I shall lay it in gold.';

const Aurum = ({ cast, strokes, layout, clock }) => {
  const text = cast.text || EMPTY_TEXT_LINE;
  const isPlainType = useSettingsStore(({ settings }) => settings.isPlainType);
  const plan = useMemo(() => createAurumPlan(text, strokes, layout), [text, strokes, layout]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View accessible role="img" aria-label={text} style={StyleSheet.absoluteFill} testID="aurum-text">
      <PosedInk strokes={strokes} clock={clock} getPose={getPlainInkPose} />
      <Sprite image={vellumImage} clock={clock} motion={plan.vellum} getPose={getVellumPose} />
      <PosedView clock={clock} motion={plan.frame} getPose={getVellumPose}>
        <GildedFrame width={plan.frame.rect.width} height={plan.frame.rect.height} />
      </PosedView>
      <PosedInk strokes={strokes} color={theme.colors.brass} clock={clock} getPose={getGildedInkPose} />
      {isPlainType ? (
        <PosedView clock={clock} motion={plan.plainText} getPose={getLetterPose} style={styles.plainTextArea}>
          <AppText variant="typed" color="brassLight" maxFontSizeMultiplier={1.3} style={styles.plainText}>
            {plan.visibleText}
          </AppText>
        </PosedView>
      ) : (
        <>
          {plan.groups.map((group, index) => <GoldLetters key={index} {...group} clock={clock} />)}
          <SpriteGroup images={[glintImage]} clock={clock} motions={plan.glints} getPose={getGlintPose} />
        </>
      )}
      <SpriteGroup images={FLAKE_IMAGES} clock={clock} motions={plan.landingFlakes} getPose={getLandingFlakePose} />
      <SpriteGroup images={FLAKE_IMAGES} clock={clock} motions={plan.driftingFlakes} getPose={getDriftingFlakePose} />
    </View>
  );
};

const styles = StyleSheet.create({
  plainTextArea: { justifyContent: 'center' },
  plainText: { textAlign: 'center' },
});

export default {
  Component: Aurum,
  description: 'Your last words are laid in gold leaf.',
  durationMs: 13_000,
  stillFrameMs: 5800,
};
